import {DAY_MS} from '@ridgepace/shared';
import {buildActivity, buildRace} from './records.js';

const UTC_OFFSETS = [{fromMs: 0, offsetMinutes: 0}];

/** Builders of recorded runs, races and results, which are dated by their age in days at `nowMs`. */
export function createLogBuilder(nowMs) {
  const getTimestamp = ageDays => new Date(nowMs - ageDays * DAY_MS).toISOString();
  const buildTotals = (distanceKm, gainM) => ({
    distanceM: distanceKm * 1000,
    elevGainM: gainM,
    elevLossM: gainM,
  });
  const buildCourse = (distanceKm, gainM, {ageDays = 0, ...fields} = {}) =>
    buildRace({
      date: getTimestamp(ageDays).slice(0, 10),
      startTime: getTimestamp(ageDays).slice(11, 16),
      utcOffsets: UTC_OFFSETS,
      ...buildTotals(distanceKm, gainM),
      ...fields,
    });
  return {
    buildCourse,
    buildRun: (ageDays, distanceKm, movingTimeS, {gainM = 0, ...fields} = {}) =>
      buildActivity({
        source: 'live',
        startAt: getTimestamp(ageDays),
        movingTimeS,
        ...buildTotals(distanceKm, gainM),
        ...fields,
      }),
    buildFinish: (ageDays, distanceKm, gainM, finishS, fields) => ({
      race: buildCourse(distanceKm, gainM, {ageDays, ...fields}),
      finishS,
      dnfKm: null,
    }),
  };
}

/** The example of docs/calculations/finish-estimate.md: three runs a week, up to two days before `nowMs`. */
export function buildWeeklyLog(nowMs, weekCount = 25) {
  const {buildRun} = createLogBuilder(nowMs);
  return Array.from({length: weekCount}, (_, weekIndex) => [
    buildRun(7 * weekIndex + 2, 10, 3000, {gainM: 50}),
    buildRun(7 * weekIndex + 4, 8, 2760, {gainM: 40}),
    buildRun(7 * weekIndex + 6, 20, 7500, {gainM: 300}),
  ]).flat();
}
