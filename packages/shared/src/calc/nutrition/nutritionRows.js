import {listSplitDistances} from '../course/index.js';
import {sampleSchedule} from '../racePlan/splits.js';
import {createIntakeCurve} from './intakeCurve.js';

/** One row per km or mile, with its own amounts and the `cumulative` ones. Only gels are rounded. */
export function buildNutritionRows({profile, schedule, units, ...intakeInputs}) {
  const getCumulativeIntake = createIntakeCurve({...intakeInputs, profile, schedule});
  let previous = getCumulativeIntake(0);
  const sampledTimesS = units === 'km' ? sampleSchedule(profile, schedule).elapsedTimesS : null;
  return listSplitDistances(profile.distanceM, units).map((distanceM, index) => {
    const cumS = sampledTimesS ? sampledTimesS[index + 1] : schedule.getElapsedS(distanceM);
    const cumulative = getCumulativeIntake(cumS);
    cumulative.gelCount = Math.round(cumulative.gelCount);
    const row = {
      distanceM,
      cumS,
      gelCount: cumulative.gelCount - previous.gelCount,
      waterMl: cumulative.waterMl - previous.waterMl,
      saltG: cumulative.saltG - previous.saltG,
      isHot: cumulative.hotS > previous.hotS,
      cumulative,
    };
    previous = cumulative;
    return row;
  });
}
