import {describePlanTime} from '../../i18n/racePlan/timeLabels.js';
import {Text} from '../index.js';

/** Goes directly below a prediction, with its text props. Renders nothing for a null `plannedS`. */
export function PlanTimeLine({plannedS, ...textProps}) {
  return plannedS ? <Text {...textProps}>{describePlanTime(plannedS)}</Text> : null;
}
