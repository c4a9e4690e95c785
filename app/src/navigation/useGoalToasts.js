import {useCallback} from 'react';
import {showToast} from '../components/index.js';
import {useGoalUnlocks} from '../data/progress/useProgress.js';
import {describeGoal} from '../i18n/describeGoal.js';
import {i18n} from '../i18n/index.js';
import {useUnitFormatters} from '../i18n/useUnitFormatters.js';

/** Shows one toast for each batch of unlocked goals. */
export function useGoalToasts() {
  const formatters = useUnitFormatters();
  useGoalUnlocks(
    useCallback(
      goals => {
        const {name} = describeGoal(goals[0], formatters);
        showToast(i18n.t('progress.goals.toast', {name, count: goals.length}));
      },
      [formatters],
    ),
  );
}
