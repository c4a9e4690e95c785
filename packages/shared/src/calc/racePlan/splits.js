import {computePaceSPerKm, memoizeByIdentity} from '../core/index.js';
import {listSplitDistances} from '../course/index.js';

/** The prediction as a schedule: time in proportion to effort, with no fatigue and no stops. */
export function buildPredictedSchedule({profile, predictedS}) {
  return {
    finishS: predictedS,
    legs: [],
    getElapsedS: distanceM => predictedS * profile.getEffortShare(distanceM),
  };
}

/** The points of `profile` at the start and at the end of each kilometre, which no edit of a plan changes. */
export const listKilometrePoints = memoizeByIdentity(profile =>
  [0, ...listSplitDistances(profile.distanceM, 'km')].map(distanceM =>
    profile.getPointAt(distanceM),
  ),
);

const samplesBySchedule = new WeakMap();

/** `{distancesM, elapsedTimesS}` at the start and at the end of each kilometre. `profile` is the schedule's. */
export function sampleSchedule(profile, schedule) {
  if (!samplesBySchedule.has(schedule)) {
    const distancesM = listKilometrePoints(profile).map(point => point.distanceM);
    samplesBySchedule.set(schedule, {
      distancesM,
      elapsedTimesS: schedule.listKilometreTimesS?.() ?? distancesM.map(schedule.getElapsedS),
    });
  }
  return samplesBySchedule.get(schedule);
}

/**
 * One row per km or mile. `cumS` is rounded before differences are taken, so `splitS` sums to the
 * finish time. `stopS` is the part of `splitS` spent at checkpoints; `paceSPerKm` leaves it out.
 */
export function buildSplits({profile, schedule, units}) {
  const checkpointLegs = schedule.legs.filter(leg => leg.checkpoint);
  let nextStopIndex = 0;
  let previous = {distanceM: 0, cumS: 0, gainM: 0, lossM: 0};

  return listSplitDistances(profile.distanceM, units).map(distanceM => {
    const point = profile.getPointAt(distanceM);
    const [gainM, lossM] = [point.gainM - previous.gainM, point.lossM - previous.lossM];
    const cumS = Math.round(schedule.getElapsedS(distanceM));
    const splitS = cumS - previous.cumS;
    const checkpoints = [];
    let stopS = 0;
    while (checkpointLegs[nextStopIndex]?.toM < distanceM) {
      const {checkpoint, arrivalS, departureS} = checkpointLegs[nextStopIndex++];
      checkpoints.push(checkpoint);
      stopS += departureS - arrivalS;
    }
    const lengthM = distanceM - previous.distanceM;
    const split = {
      distanceM,
      lengthM,
      gainM,
      lossM,
      gradePct: (100 * (gainM - lossM)) / lengthM,
      cumS,
      splitS,
      stopS,
      checkpoints,
      paceSPerKm: computePaceSPerKm(splitS - stopS, lengthM),
    };
    previous = {distanceM, cumS, gainM: point.gainM, lossM: point.lossM};
    return split;
  });
}
