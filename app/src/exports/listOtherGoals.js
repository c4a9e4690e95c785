import {getGoalName} from '../i18n/racePlan/planLabels.js';

/** `{name, schedule}` for each goal of a race plan that is not its target. */
export const listOtherGoals = ({goals}) =>
  goals.flatMap(({isTarget, schedule}, index) =>
    isTarget ? [] : {name: getGoalName(index, goals.length), schedule},
  );
