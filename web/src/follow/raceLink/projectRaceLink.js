import {
  FINISH_ID,
  HOUR_MS,
  START_ID,
  interpolateSeries,
  isNearCheckpoint,
  projectRace,
  resolveSharedProgress,
} from '@ridgepace/shared';

// Without an Out, the page stops leading with a station this long after its planned stop.
const MAX_OVERSTAY_MS = HOUR_MS;

export const findCrewRecord = (records, id) =>
  records.find(({stationId, source}) => stationId === id && source === 'crew');

/** `resolveSharedProgress` with the unsent `entries`, and the `records` that include them. */
export function resolveRaceLink({plan, progress}, entries) {
  const records = entries.reduce((previousRecords, {stationId, fieldName, timeMs}) => {
    const record = findCrewRecord(previousRecords, stationId);
    return [
      ...previousRecords.filter(other => other !== record),
      {...record, stationId, source: 'crew', [fieldName]: timeMs},
    ];
  }, progress.records);
  return {records, ...resolveSharedProgress(plan.schedule, {...progress, records})};
}

/** The `stations` and `progress` for `projectRace`, by the rules of the runner's own screen. */
function applyPosition({plan, position, timing}, passages) {
  const {stations} = plan.schedule;
  if (!position) return {stations, progress: null};
  const {progressM, timeMs} = position;
  const listValues = name => [0, ...stations.map(station => station[name])];
  const last = stations.findLast(({id}) => passages[id]);
  const isStopped =
    last && passages[last.id].departureMs === null && isNearCheckpoint(last, progressM);
  // Version 1.1 of the app sends no effort share.
  const effortShare =
    (isStopped ? last.effortShare : timing.effortShare) ??
    interpolateSeries(listValues('distanceM'), listValues('effortShare'), progressM);
  // A station can lie beyond its listed distance, so it stays ahead until the phone reports it.
  const isAwaited = (station, index) =>
    !passages[station.id] &&
    (timing.checkpointTimesMs[index] > timeMs || isNearCheckpoint(station, progressM));
  return {
    progress: {effortShare, timeMs},
    stations: stations.map((station, index) =>
      isAwaited(station, index) && station.effortShare < effortShare
        ? {...station, effortShare}
        : station,
    ),
  };
}

/** The crew stops still to come; every station if the race has none. */
function listRemainingStops({role, skippedStationId}, stations, {lastSeenMs, nowMs}) {
  const hasCrewStops = stations.some(station => station.hasCrewAccess);
  const stops = stations
    .slice(
      stations.findIndex(({id, status}) => id === skippedStationId && status === 'overdue') + 1,
    )
    .filter(({id, hasCrewAccess}) => hasCrewAccess || !hasCrewStops || id === FINISH_ID);
  return stops.filter(({status, arrivalMs, stopS}, index) => {
    if (status === 'arrived')
      return nowMs < Math.max(arrivalMs + stopS * 1000, lastSeenMs) + MAX_OVERSTAY_MS;
    // A crew may still be waiting there, so only a family's page moves on by itself.
    if (status === 'overdue') return role === 'crew' || !(stops[index + 1]?.earlyMs <= nowMs);
    return status !== 'passed';
  });
}

/** Every station's times and details at `nowMs`. `progressM` is null before any news. */
export function projectRaceLink(state, entries, nowMs) {
  const {plan, crewDetails = [], position} = state;
  const {startMs, hasStarted, passages, ending, records} = resolveRaceLink(state, entries);
  const {progress, ...schedule} = {...plan.schedule, ...applyPosition(state, passages)};
  const {delayS, lastSeenMs, ...projection} = projectRace({
    schedule: {...schedule, startMs: state.progress.scheduledStartMs},
    startMs,
    passages,
    progress,
    nowMs,
  });

  function addDetails(station) {
    const isOwn = ({stationId}) => stationId === station.id;
    const isCancelled = ending && !['passed', 'arrived'].includes(station.status);
    return {
      ...station,
      ...plan.locations.find(isOwn),
      ...crewDetails.find(isOwn),
      ...(isCancelled && {
        status: ending.finishS === null ? 'unreached' : 'passed',
        arrivalMs: ending.finishS !== null && station.id === FINISH_ID ? ending.timeMs : null,
        ...{expectedMs: null, crewDeadlineMs: null, marginS: null, isClosed: false},
      }),
    };
  }

  const stations = projection.stations.map(addDetails);
  const reachedM = stations.findLast(
    ({arrivalMs, departureMs}) => arrivalMs ?? departureMs,
  )?.distanceM;
  return {
    stations,
    start: addDetails({
      id: START_ID,
      distanceM: 0,
      status: nowMs < startMs ? 'ahead' : 'passed',
      departureMs: hasStarted ? startMs : null,
      plannedMs: state.progress.scheduledStartMs,
    }),
    remainingStops: ending ? [] : listRemainingStops(state, stations, {lastSeenMs, nowMs}),
    progressM: position || reachedM ? Math.max(position?.progressM ?? 0, reachedM ?? 0) : null,
    ...{startMs, ending, delayS, lastSeenMs, records},
  };
}
