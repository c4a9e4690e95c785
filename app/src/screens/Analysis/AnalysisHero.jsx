import {useTranslation} from 'react-i18next';
import {ContourBackdrop} from '../../components/charts/ContourLines.jsx';
import {Column, Divider, HeroCard, Metric, MetricRow, Row, Text} from '../../components/index.js';
import {DisplayDuration} from '../../components/races/DisplayDuration.jsx';
import {
  formatTargetGap,
  formatTargetTime,
  getDifferenceColor,
  prefixSign,
} from '../../i18n/analysis/analysisFormatters.js';
import {formatDate, formatDuration} from '../../i18n/formatters.js';
import {formatFinishTime} from '../../i18n/racePlan/timeLabels.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

/** `summary` is null while the recording loads. */
export function AnalysisHero({analysis, headline, summary}) {
  const {t} = useTranslation();
  const {formatDistance, formatPaceValue, unitLabels} = useUnitFormatters();
  const {race, verdict, reachedM, elapsedS, predictedS, estimatedS, paceSPerKm} = analysis;
  const {targetKind, targetS, differenceS} = analysis;
  const isFinished = verdict !== 'dnf';
  const target = targetS && formatTargetTime(targetS);
  const estimate = estimatedS && formatFinishTime(estimatedS);
  const otherTimes = [
    estimate &&
      (targetKind === 'goal' || estimate !== target) &&
      t('analysis.otherTimes.estimate', {context: targetKind, time: estimate}),
    predictedS && t('prediction.summary', {time: formatDuration(predictedS)}),
  ].filter(Boolean);
  const metrics = [
    !isFinished && elapsedS && {name: 'time', value: formatDuration(elapsedS)},
    target && {name: isFinished ? targetKind : 'planned', value: target},
    // The headline of a finish is its difference.
    !isFinished &&
      differenceS !== null && {
        name: 'difference',
        value: prefixSign(differenceS, formatTargetGap(analysis)),
        color: getDifferenceColor(differenceS),
      },
    isFinished && {name: 'pace', unit: unitLabels.pace, value: formatPaceValue(paceSPerKm)},
  ].filter(Boolean);

  return (
    <HeroCard testID="analysis-hero" artwork={<ContourBackdrop />}>
      <Column gap="xs">
        <Text variant="label" color="textMuted">
          {formatDate(race.date)}
        </Text>
        <Text role="heading" aria-level={2} variant="heading">
          {headline}
        </Text>
      </Column>
      <Column accessible gap="none">
        <Text variant="caption" color="textMuted">
          {t(isFinished ? 'analysis.metrics.finishTime' : 'analysis.metrics.reached')}
        </Text>
        {isFinished ? (
          <DisplayDuration durationS={elapsedS} />
        ) : (
          <Text variant="display">{formatDistance(reachedM)}</Text>
        )}
      </Column>
      {metrics.length > 0 && (
        <MetricRow>
          {metrics.map(({name, ...metric}) => (
            <Metric
              key={name}
              variant="subheading"
              label={t(`analysis.metrics.${name}`)}
              {...metric}
            />
          ))}
        </MetricRow>
      )}
      {isFinished && otherTimes.length > 0 && (
        <Row isWrapping style={{rowGap: 0}}>
          {otherTimes.map(text => (
            <Text key={text} variant="caption" color="textMuted">
              {text}
            </Text>
          ))}
        </Row>
      )}
      <Divider />
      <Text variant="bodyStrong" color={summary ? 'accent' : 'textMuted'}>
        {summary ?? t('analysis.loading')}
      </Text>
    </HeroCard>
  );
}
