import {RACE_PLAN_LIMITS} from '../../schemas/racePlan.js';
import {RACE_LIMITS} from '../../schemas/races.js';
import {partitionCheckpoints} from '../racePlan/checkpoints.js';
import {createNameComparator, matchStations} from './matchStations.js';
import {getWaypointToleranceM, placeStations} from './placeStations.js';

// Totals that differ by less are the same figure, rounded. Those that differ by more are other courses.
const SAME_TOTAL_TOLERANCE_M = 50;
const MAX_TOTAL_DIFFERENCE_SHARE = 0.12;
const MIN_LAST_STATION_SHARE = 0.6;
const RENAMED_TOLERANCE_M = 500;
const MOVED_TOLERANCE_SHARE = 0.15;

/** 'none' without a finish row, else 'equal', 'close' or 'different'. */
function compareTotals(finish, race) {
  if (!finish) return 'none';
  const differenceM = Math.abs(finish.distanceM - race.distanceM);
  if (differenceM <= SAME_TOTAL_TOLERANCE_M) return 'equal';
  return differenceM <= MAX_TOTAL_DIFFERENCE_SHARE * race.distanceM ? 'close' : 'different';
}

/** An organiser's note is added to the runner's. A table with stops is the runner's own, so its note replaces. */
function mergeNotes(savedNote = '', {note, stopMinutes}) {
  if (!note) return savedNote;
  if (stopMinutes !== undefined || note.includes(savedNote)) return note;
  if (savedNote.includes(note)) return savedNote;
  return `${savedNote}\n${note}`.slice(0, RACE_PLAN_LIMITS.maxNoteLength);
}

/**
 * What saving `table`, from `readCheckpointTable`, does to the race's `checkpoints`. Where the table's
 * total is close to the race's, the race takes that total or, with `keepsRaceDistance` or
 * `isDistanceFixed`, the stations are scaled; either way they get the same places on the course.
 * `savedCheckpoints` have an `id` if they update a record, and a null `name` if the table has none.
 * `finishCutoff` is undefined if the table does not say.
 */
export function mergeCheckpointTable({
  table,
  race,
  course,
  checkpoints,
  keepsRaceDistance,
  isDistanceFixed,
}) {
  const {finish} = table;
  const totalMatch = compareTotals(finish, race);
  const canAdoptTotal =
    totalMatch === 'close' &&
    !isDistanceFixed &&
    finish.distanceM >= RACE_LIMITS.minDistanceM &&
    finish.distanceM <= RACE_LIMITS.maxDistanceM;
  const raceDistanceM = canAdoptTotal && !keepsRaceDistance ? finish.distanceM : race.distanceM;
  const nextRace = {...race, distanceM: raceDistanceM};
  const scale = totalMatch === 'close' ? raceDistanceM / finish.distanceM : 1;
  const listed = table.checkpoints
    .map(station => ({...station, distanceM: Math.round(station.distanceM * scale)}))
    .filter(station => station.distanceM < raceDistanceM);
  const stations = placeStations({stations: listed, race: nextRace, course});

  const existing = Object.values(partitionCheckpoints(nextRace, checkpoints)).flat();
  const compareNames = createNameComparator();
  const matches = matchStations(stations, existing, (station, checkpoint) => {
    const offsetM = Math.abs(station.distanceM - checkpoint.distanceM);
    const nearness = 1 - offsetM / (MOVED_TOLERANCE_SHARE * raceDistanceM);
    if (nearness <= 0) return 0;
    const similarity = compareNames(station.name, checkpoint.name);
    return (similarity + (offsetM <= RENAMED_TOLERANCE_M ? 0.3 : 0)) * (1 + nearness);
  });

  const savedCheckpoints = stations.map(({altitude, cutoffS, ...station}, index) => {
    const match = matches[index];
    const keepsWaypoint =
      match?.courseShare &&
      Math.abs(match.distanceM - station.distanceM) <= getWaypointToleranceM(nextRace);
    return {
      ...station,
      ...(keepsWaypoint && {distanceM: match.distanceM, courseShare: match.courseShare}),
      id: match?.id,
      name: station.name ?? match?.name ?? null,
      note: mergeNotes(match?.note, station),
      raceDistanceM,
      needsReview: false,
    };
  });
  const shiftsM = savedCheckpoints.map(({distanceM}, index) =>
    Math.abs(distanceM - listed[index].distanceM),
  );
  const lastShare = (finish ?? table.checkpoints.at(-1))?.distanceM / race.distanceM;
  return {
    isTotalDoubtful: finish
      ? totalMatch === 'different'
      : lastShare < MIN_LAST_STATION_SHARE || lastShare >= 1,
    previousNames: matches.map((match, index) =>
      match && compareNames(match.name, savedCheckpoints[index].name) < 1 ? match.name : null,
    ),
    canAdoptTotal,
    raceDistanceM,
    savedCheckpoints,
    finishCutoff: finish?.cutoff ?? undefined,
    unlistedCheckpoints: existing.filter(checkpoint => !matches.includes(checkpoint)),
    beyondFinishCount: table.checkpoints.length - listed.length,
    maxShiftM: Math.max(0, ...shiftsM),
  };
}
