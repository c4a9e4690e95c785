import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {computeStanding} from '@ridgepace/shared';
import {
  Button,
  Column,
  EmptyState,
  ErrorState,
  HeroCard,
  LoadingState,
  Metric,
  MetricRow,
  Row,
  Text,
} from '../../components/index.js';
import {useRankingSummary} from '../../data/ranking/useRanking.js';
import {formatDuration, formatNumber} from '../../i18n/formatters.js';
import {RankedTimeList} from './RankedTimeList.jsx';
import {TimeHistogram} from './TimeHistogram.jsx';

const MIN_HISTOGRAM_TIME_COUNT = 5;

function Standing({summary, isUploaded}) {
  const {t} = useTranslation();
  const {isCounted, position, runnerCount, slowerPct} = computeStanding({...summary, isUploaded});
  return (
    <Column accessible testID="standing" gap="none">
      <Text variant="caption" color="textMuted">
        {t(isCounted ? 'ranking.position' : 'ranking.possiblePosition')}
      </Text>
      <Row isWrapping align="baseline" gap="sm">
        <Text variant="display">{formatNumber(position)}</Text>
        <Text variant="heading" color="textMuted">
          {t('ranking.ofTotal', {total: formatNumber(runnerCount)})}
        </Text>
      </Row>
      {slowerPct !== 0 && (
        <Text variant="subheading" color="accent">
          {slowerPct ? t('ranking.fasterThan', {percent: slowerPct}) : t('ranking.firstTime')}
        </Text>
      )}
    </Column>
  );
}

export function RankingResults({race, ranking, onEdit}) {
  const {t} = useTranslation();
  const {raceKey, publicName, isListed: isUploaded} = ranking;
  const finishS = isUploaded ? ranking.uploadedS : ranking.finishS;
  const {value: summary, error, isLoading, reloadValue} = useRankingSummary(raceKey, finishS);
  const year = race.date.slice(0, 4);

  if (isLoading) return <LoadingState height={420} />;
  if (error) return <ErrorState error={error} onRetry={reloadValue} />;
  if (summary.totalCount === 0) {
    return (
      <EmptyState
        icon={Users}
        title={t('ranking.empty.title')}
        message={t('ranking.empty.message', {name: publicName, year})}
      >
        <Button variant="secondary" label={t('ranking.name.edit')} onPress={onEdit} />
      </EmptyState>
    );
  }

  const times = {
    yours: finishS,
    ...(summary.totalCount > 1 && {median: summary.medianS, fastest: summary.fastestS}),
  };
  return (
    <>
      <HeroCard>
        <Column gap="xs">
          <Text variant="label" color="textMuted">
            {t('ranking.edition', {year, count: summary.totalCount})}
          </Text>
          <Text role="heading" aria-level={2} variant="heading">
            {publicName}
          </Text>
        </Column>
        {finishS && <Standing summary={summary} isUploaded={isUploaded} />}
        {summary.totalCount >= MIN_HISTOGRAM_TIME_COUNT && (
          <TimeHistogram histogram={summary.histogram} finishS={finishS} />
        )}
        <MetricRow>
          {Object.entries(times)
            .filter(([, timeS]) => timeS)
            .map(([name, timeS]) => (
              <Metric
                key={name}
                variant="subheading"
                label={t(`ranking.times.${name}`)}
                value={formatDuration(timeS)}
              />
            ))}
        </MetricRow>
      </HeroCard>
      <RankedTimeList raceKey={raceKey} summary={summary} uploadedS={isUploaded ? finishS : null} />
    </>
  );
}
