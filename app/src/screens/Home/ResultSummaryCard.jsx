import {useNavigation} from '@react-navigation/native';
import {compareWithTarget, getResultTotals} from '@ridgepace/shared';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {useStartPlan} from '../../data/results/useStartPlan.js';
import {describeVerdict} from '../../i18n/analysis/describeSummary.js';
import {formatDuration} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {Card, Column, Icon, Row, Text} from '../../components/index.js';

/** A result and its verdict, as one button that opens the analysis. `children` adds a finding. */
export function ResultSummaryCard({race, result, caption, children, testID}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDistance} = useUnitFormatters();
  const comparison = compareWithTarget(result, useStartPlan(race));
  const {isFinished, distanceM, elapsedS} = getResultTotals(race, result);
  return (
    <Card testID={testID} onPress={() => navigation.navigate('Analysis', {raceId: race.id})}>
      <Column gap="xs">
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
        <Text variant="title">
          {isFinished
            ? formatDuration(elapsedS)
            : t('results.dnfAt', {distance: formatDistance(distanceM)})}
        </Text>
        {comparison.differenceS !== null && (
          <Text variant="bodyStrong" color={comparison.verdict === 'behind' ? 'text' : 'accent'}>
            {describeVerdict(comparison)}
          </Text>
        )}
        {children}
      </Column>
      <Row gap="xs">
        <Text variant="bodyStrong" color="accent">
          {t('analysis.open')}
        </Text>
        <Icon icon={ChevronRight} color="accent" size={18} />
      </Row>
    </Card>
  );
}
