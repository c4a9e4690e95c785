import {listActualSplits} from '@ridgepace/shared';
import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {DistanceTableHeader, DistanceTableRow, TableCell} from '../../components/DistanceTable.jsx';
import {Column, ErrorState, LoadingState, Screen, Text} from '../../components/index.js';
import {useRaceAnalysis} from '../../data/results/useRaceAnalysis.js';
import {formatExactDifference, getDifferenceColor} from '../../i18n/analysis/analysisFormatters.js';
import {formatDuration} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {useTheme} from '../../theme/index.js';
import {ResultGuard} from './ResultGuard.jsx';

const COLUMNS = ['split', 'elapsed', 'difference'];

function ActualSplitRow({split: {distanceM, splitS, elapsedS, differenceS}}) {
  const {t} = useTranslation();
  const formatKnown = (valueS, formatValue) =>
    valueS === null ? t('common.noValue') : formatValue(valueS);
  const values = {
    split: formatKnown(splitS, formatDuration),
    elapsed: formatKnown(elapsedS, formatDuration),
    difference: formatKnown(differenceS, formatExactDifference),
  };
  const colors = {split: 'text', elapsed: 'textMuted', difference: getDifferenceColor(differenceS)};
  return (
    <DistanceTableRow
      testID="actual-split"
      distanceM={distanceM}
      description={t('analysis.splits.description', values)}
    >
      {COLUMNS.map(name => (
        <TableCell key={name}>
          <Text variant="bodyStrong" color={colors[name]}>
            {values[name]}
          </Text>
        </TableCell>
      ))}
    </DistanceTableRow>
  );
}

function ActualSplitsContent({race, result}) {
  const {t} = useTranslation();
  const {units} = useUnitFormatters();
  const gutter = {paddingHorizontal: useTheme().spacing.lg};
  const {analysis, splitsStatus, reloadSplits} = useRaceAnalysis(race, result);
  const curve = analysis.recording && analysis.curve;
  const splits = useMemo(() => curve && listActualSplits(curve, units), [curve, units]);
  const isLoading = splitsStatus === 'loading';
  return (
    <Screen title={t('analysis.splits.title')} subtitle={race.name} isScrollable={!splits}>
      {isLoading && <LoadingState />}
      {!isLoading && !splits && (
        <ErrorState message={t('analysis.splits.unavailable')} onRetry={reloadSplits} />
      )}
      {splits && (
        <>
          <Column gap="xs" style={gutter}>
            <Text variant="caption" color="textMuted">
              {t('analysis.splits.hint', {context: analysis.targetKind ?? 'none'})}
            </Text>
            <DistanceTableHeader
              columns={COLUMNS.map(name => ({label: t(`analysis.splits.${name}`)}))}
            />
          </Column>
          <FlashList
            tabIndex={0}
            data={splits}
            keyExtractor={split => String(split.distanceM)}
            contentContainerStyle={gutter}
            renderItem={({item}) => <ActualSplitRow split={item} />}
          />
        </>
      )}
    </Screen>
  );
}

export function ActualSplitsScreen() {
  return <ResultGuard Content={ActualSplitsContent} />;
}
