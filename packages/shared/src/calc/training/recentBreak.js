import {addCalendarDays, countCalendarDays, getLocalDate} from '../core/index.js';
import {classifyTrainingGap} from './startingPoint.js';
import {getVolumeWeight} from './summarizeWeeks.js';

// After two weeks back, the runner has completed a load week or has really fallen behind.
const MAX_DAYS_SINCE_RETURN = 14;

/**
 * The latest break of one to four weeks during `plan` that lasts until `today` or ended just before it,
 * as `{startDate, returnDate, gapClass}`, or undefined. Rest after a race is such a break too.
 */
export function findRecentBreak({plan, activities, today}) {
  const dates = activities
    .filter(activity => getVolumeWeight(activity) > 0 && activity.startAt >= plan.startDate)
    .map(activity => getLocalDate(activity.startAt))
    .filter(date => date < today)
    .sort();
  return dates
    .map((date, index) => {
      const startDate = addCalendarDays(date, 1);
      const returnDate = dates[index + 1] ?? today;
      const gapClass = classifyTrainingGap(countCalendarDays(startDate, returnDate));
      return {startDate, returnDate, gapClass};
    })
    .findLast(
      ({returnDate, gapClass}) =>
        ['repeat', 'reduce'].includes(gapClass) &&
        countCalendarDays(returnDate, today) < MAX_DAYS_SINCE_RETURN,
    );
}
