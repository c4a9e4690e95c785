import {getWeekStartDate} from '../core/index.js';
import {assessReadiness} from './raceRules.js';

/**
 * `assessReadiness` for the peak of the baseline, the past `weeks` as done and the coming ones as
 * planned. `supportedDistanceM` is the longest race, in whole km, for which that peak is enough.
 */
export function assessPlanReadiness({race, baseline, weeks, today}) {
  const currentWeekStartDate = getWeekStartDate(today);
  const findPeakM = (doneField, plannedField) =>
    Math.max(
      0,
      ...weeks.map(
        week => week[week.weekStartDate < currentWeekStartDate ? doneField : plannedField],
      ),
    );
  const peak = {
    peakLongRunM: Math.max(baseline.longRunM, findPeakM('doneLongRunM', 'longRunM')),
    peakWeekM: Math.max(baseline.weekM, findPeakM('doneM', 'plannedM')),
  };
  let supportedDistanceM = Math.floor(race.distanceM / 1000) * 1000;
  while (!assessReadiness({...peak, raceDistanceM: supportedDistanceM}).isReady)
    supportedDistanceM -= 1000;
  return {
    ...peak,
    ...assessReadiness({...peak, raceDistanceM: race.distanceM}),
    supportedDistanceM,
  };
}
