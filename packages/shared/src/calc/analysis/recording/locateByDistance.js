import {getRaceStartMs, sumBy} from '../../core/index.js';
import {NEGLIGIBLE_SHARE} from './trimSamples.js';

// By how much a complete recording can measure short or long. Only a road course is measured exactly.
const MAX_SHORTFALLS = {road: 0.06, trail: 0.15, ultra: 0.15};
export const MAX_ERROR_SHARE = 0.2;

/** Whether a recording of `recordedM` is long enough to be all of `distanceM` in a race of `type`. */
export const isWholeDistance = ({type = 'trail', distanceM}, recordedM) =>
  recordedM >= (1 - MAX_SHORTFALLS[type]) * distanceM;

export const measureDurationS = samples => samples.at(-1).timeS - samples[0].timeS;

/** How much of `missingS` came before the first sample, by the race's start time. */
export const measureHeadShare = (samples, race, missingS) =>
  (samples[0].timeS - getRaceStartMs(race) / 1000) / missingS;

/** The distance run at each sample. A gap, measured in a straight line, takes up to `shortfallM` more. */
function bridgeGaps(samples, shortfallM) {
  const speed = (samples.at(-1).distanceM - samples[0].distanceM) / measureDurationS(samples);
  const steps = samples.map(({kind, timeS, distanceM}, index) => {
    const previous = samples[index - 1] ?? samples[0];
    const lengthM = distanceM - previous.distanceM;
    const spareM = kind === 'gap' ? speed * (timeS - previous.timeS) - lengthM : 0;
    return {lengthM, spareM: Math.max(0, spareM)};
  });
  const share = Math.min(1, Math.max(0, shortfallM) / (sumBy(steps, step => step.spareM) || 1));
  let totalM = 0;
  return steps.map(({lengthM, spareM}) => (totalM += lengthM + share * spareM));
}

/** The race distance of each sample by the distance run. */
export function locateByDistance(samples, {race, distanceM, elapsedS}) {
  const missingS = elapsedS ? elapsedS - measureDurationS(samples) : 0;
  const expectedM = distanceM * (1 - Math.max(0, missingS) / (elapsedS ?? 1));
  const runM = bridgeGaps(samples, expectedM - samples.at(-1).distanceM + samples[0].distanceM);
  const coverage = runM.at(-1) / distanceM;
  if (missingS > NEGLIGIBLE_SHARE * elapsedS && coverage < 1 - NEGLIGIBLE_SHARE) {
    // A start time is often a little off, and one that far exceeds the missing time is wrong.
    const measuredShare = measureHeadShare(samples, race, missingS);
    const isPartial = Math.abs(measuredShare - 0.5) < 0.3;
    const headShare = isPartial ? measuredShare : Number(measuredShare > 0.5 && measuredShare < 2);
    return runM.map(value => value + headShare * (distanceM - runM.at(-1)));
  }
  const isComplete = isWholeDistance({type: race.type, distanceM}, runM.at(-1));
  return isComplete && coverage <= 1 + MAX_ERROR_SHARE ? runM.map(value => value / coverage) : runM;
}
