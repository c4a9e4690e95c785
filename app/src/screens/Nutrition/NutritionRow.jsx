import {useTranslation} from 'react-i18next';
import {Text} from '../../components/index.js';
import {formatHoursMinutes} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {DistanceTableHeader, DistanceTableRow, TableCell} from '../RacePlan/DistanceTable.jsx';
import {formatGrams} from './supplyLabels.js';

export function NutritionTableHeader() {
  const {t} = useTranslation();
  const labels = [t('nutrition.table.gels'), t('nutrition.table.water'), t('nutrition.salt')];
  return <DistanceTableHeader columns={labels.map(label => ({label}))} />;
}

function AmountCell({total, increase, color, testID}) {
  return (
    <TableCell>
      <Text testID={testID} variant="bodyStrong" align="right">
        {total}
      </Text>
      <Text
        variant={color ? 'captionStrong' : 'caption'}
        color={color ?? 'textMuted'}
        align="right"
      >
        {increase}
      </Text>
    </TableCell>
  );
}

/** Running totals, each above the amount for this km or mile. */
export function NutritionRow({row}) {
  const {t} = useTranslation();
  const {formatVolume} = useUnitFormatters();
  const values = {
    time: formatHoursMinutes(row.cumS),
    totalGels: row.cumulative.gelCount,
    totalWater: formatVolume(row.cumulative.waterMl),
    totalSalt: formatGrams(row.cumulative.saltG),
    gels: t('nutrition.supplies.gels', {count: row.gelCount}),
    water: formatVolume(row.waterMl),
    salt: formatGrams(row.saltG, 2),
  };
  if (row.isHot) values.water = t('nutrition.table.hot', values);
  return (
    <DistanceTableRow
      testID="nutrition-row"
      distanceM={row.distanceM}
      caption={values.time}
      description={t('nutrition.table.description', values)}
    >
      <AmountCell
        testID="cumulative-gels"
        total={values.totalGels}
        increase={row.gelCount > 0 ? `+${values.gels}` : t('common.noValue')}
        color={row.gelCount > 0 ? 'accent' : null}
      />
      <AmountCell
        total={values.totalWater}
        increase={`+${values.water}`}
        color={row.isHot ? 'warning' : null}
      />
      <AmountCell total={values.totalSalt} increase={`+${values.salt}`} />
    </DistanceTableRow>
  );
}
