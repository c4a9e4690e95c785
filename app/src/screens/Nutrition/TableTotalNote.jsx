import {hasOwnFood} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components/index.js';
import {describeGels} from '../../i18n/racePlan/supplyLabels.js';
import {formatFinishTime} from '../../i18n/racePlan/timeLabels.js';

/** Says why the last of `rows`, which follow `schedule`, differs from the packing list. */
export function TableTotalNote({packingSchedule, schedule, rows, food}) {
  const {t} = useTranslation();
  if (schedule === packingSchedule && !hasOwnFood(food)) return null;
  const key = hasOwnFood(food)
    ? 'nutrition.table.ownFood'
    : `nutrition.table.otherTime.${packingSchedule.kind}`;
  return (
    <Text testID="table-total-note" variant="caption" color="textMuted">
      {t(key, {
        gels: describeGels(rows.at(-1).cumulative.gelCount),
        time: formatFinishTime(packingSchedule.finishS),
      })}
    </Text>
  );
}
