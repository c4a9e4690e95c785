import {findHistogramBinIndex} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {BarChart} from '../../components/charts/BarChart.jsx';
import {Column, Text} from '../../components/index.js';
import {formatDurationWithUnits, formatHoursMinutes} from '../../i18n/formatters.js';

const AXIS_LABEL_COUNT = 4;

/** Finishers per time interval. The bar that holds `finishS`, if given, is highlighted. */
export function TimeHistogram({histogram, finishS}) {
  const {t} = useTranslation();
  const {fromS, binWidthS, counts} = histogram;
  const ownIndex = finishS && findHistogramBinIndex(histogram, finishS);
  const labelStep = Math.ceil(counts.length / AXIS_LABEL_COUNT);
  const bars = counts.map((value, index) => ({
    key: index,
    value,
    color: index === ownIndex ? 'accent' : 'controlBorder',
    label: index % labelStep === labelStep >> 1 && formatHoursMinutes(fromS + index * binWidthS),
  }));
  const label = t('ranking.histogram', {interval: formatDurationWithUnits(binWidthS)});
  return (
    <Column gap="xs">
      <BarChart bars={bars} height={88} label={label} />
      <Text aria-hidden variant="caption" color="textMuted" align="center">
        {label}
      </Text>
    </Column>
  );
}
