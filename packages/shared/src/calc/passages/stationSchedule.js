import {getRaceStartMs} from '../core/index.js';
import {findCutoffFaults} from '../racePlan/cutoffs.js';
import {listCourseLegs, scheduleLegs} from '../racePlan/schedule.js';
import {FINISH_ID} from './resolvePassages.js';

/**
 * The schedule of `target` as JSON, with one station per checkpoint and the finish. `target` is that of
 * `buildPlanSchedules`, or null, which leaves every planned time null.
 */
export function buildStationSchedule({target, startMs, ...course}) {
  const {race, profile, finishCutoff} = course;
  const courseLegs = listCourseLegs({...course, startMs});
  const totalTime = target?.kind === 'goal' ? {finishS: target.finishS} : {baseS: target?.baseS};
  const schedule = target && scheduleLegs({profile, courseLegs, ...totalTime});
  const faults = findCutoffFaults(courseLegs.map(({toM, cutoffS}) => ({distanceM: toM, cutoffS})));
  return {
    startMs: startMs ?? getRaceStartMs(race),
    kind: target?.kind ?? null,
    targetS: schedule?.finishS ?? null,
    baseS: schedule?.baseS ?? null,
    targetSd: target?.targetSd ?? null,
    stations: courseLegs.map(({checkpoint, toM, effortShare, stopS, cutoffS}, index) => {
      const leg = schedule?.legs[index];
      return {
        id: checkpoint?.id ?? FINISH_ID,
        name: checkpoint?.name ?? null,
        distanceM: toM,
        effortShare,
        arrivalS: leg?.arrivalS ?? null,
        stopS: leg ? leg.departureS - leg.arrivalS : stopS,
        usualStopS: leg?.usualStopS ?? 0,
        extraStopS: leg?.extraStopS ?? stopS,
        cutoffS: faults.some(fault => fault.index === index) ? null : cutoffS,
        isClockCutoff: (checkpoint ? checkpoint.cutoff : finishCutoff)?.kind === 'clock',
      };
    }),
  };
}
