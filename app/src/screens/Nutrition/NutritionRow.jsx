import Sun from 'lucide-react-native/icons/sun';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {DistanceTableHeader, DistanceTableRow, TableCell} from '../../components/DistanceTable.jsx';
import {Icon, Row, Text} from '../../components/index.js';
import {formatHoursMinutes} from '../../i18n/formatters.js';
import {formatGrams} from '../../i18n/racePlan/supplyLabels.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

export function NutritionTableHeader() {
  const {t} = useTranslation();
  const labels = [t('nutrition.table.gels'), t('nutrition.table.water'), t('nutrition.salt')];
  return <DistanceTableHeader columns={labels.map(label => ({label}))} />;
}

// An edit changes one column, so the other two skip rendering.
const AmountCell = memo(function AmountCell({total, increase, icon, color, testID}) {
  return (
    <TableCell>
      <Text testID={testID} variant="bodyStrong" align="right">
        {total}
      </Text>
      <Row gap="xs">
        {icon && <Icon icon={icon} color={color} size={14} />}
        <Text variant={color ? 'captionStrong' : 'caption'} color={color ?? 'textMuted'}>
          {increase}
        </Text>
      </Row>
    </TableCell>
  );
});

/** Running totals, each above the amount for this km or mile. */
export function NutritionRow({row}) {
  const {t} = useTranslation();
  const {formatVolume} = useUnitFormatters();
  const values = {
    time: formatHoursMinutes(row.cumS),
    totalGels: row.cumulative.gelCount,
    totalWater: formatVolume(row.cumulative.waterMl),
    totalSalt: formatGrams(row.cumulative.saltG, 2),
    gels: t('nutrition.supplies.gels', {count: row.gelCount}),
    water: formatVolume(row.waterMl),
    salt: formatGrams(row.saltG, 2),
  };
  const description = t('nutrition.table.description', values);
  return (
    <DistanceTableRow
      testID="nutrition-row"
      distanceM={row.distanceM}
      caption={values.time}
      description={row.isHot ? t('nutrition.table.hot', {description}) : description}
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
        icon={row.isHot && Sun}
        color={row.isHot ? 'warning' : null}
      />
      <AmountCell total={values.totalSalt} increase={`+${values.salt}`} />
    </DistanceTableRow>
  );
}
