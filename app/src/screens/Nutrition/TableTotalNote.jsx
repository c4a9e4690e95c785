import {hasOwnFood} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components/index.js';
import {describeGels} from '../../i18n/racePlan/supplyLabels.js';
import {formatFinishTime} from '../../i18n/racePlan/timeLabels.js';

/** Says why the table's last row differs from the packing list, when it can. */
export function TableTotalNote({planning: {schedules, times}, schedule, rows, food}) {
  const {t} = useTranslation();
  const {finishS} = schedules.packing;
  const notes = [
    schedule !== schedules.packing &&
      t(`nutrition.table.otherTime.${times.goalS === finishS ? 'goal' : 'estimate'}`, {
        gels: describeGels(rows.at(-1).cumulative.gelCount),
        time: formatFinishTime(finishS),
      }),
    hasOwnFood(food) && t('nutrition.table.ownFood'),
  ].filter(Boolean);
  if (notes.length === 0) return null;
  return (
    <Text testID="table-total-note" variant="caption" color="textMuted">
      {notes.join(' ')}
    </Text>
  );
}
