import {useTranslation} from 'react-i18next';
import {useEstimateExplanation} from '../../../data/prediction/useEstimateDetails.js';
import {formatDuration} from '../../../i18n/formatters.js';
import {formatFinishTime} from '../../../i18n/racePlan/timeLabels.js';
import {useUnitFormatters} from '../../../i18n/useUnitFormatters.js';
import {ErrorState, LoadingState, Notice, Section, Sheet, Text} from '../../index.js';
import {BestRunList, DoubtfulRunList, FinishList} from './EvidenceLists.jsx';
import {ReferenceCard} from './ReferenceCard.jsx';
import {TimeBreakdown} from './TimeBreakdown.jsx';

function EstimateEvidence({finishEstimate, explanation, isPast}) {
  const {t} = useTranslation();
  const {formatDistance, formatElevation} = useUnitFormatters();
  const {estimatedS, lowS, highS, isRough} = finishEstimate;
  const {runCount, bestRuns, finishes, exceededEffort} = explanation;
  const [time, from, to] = [estimatedS, lowS, highS].map(formatFinishTime);
  return (
    <>
      <Text variant="bodyLarge">{t('prediction.why.introduction', {time, from, to})}</Text>
      {exceededEffort && (
        <Notice
          tone="warning"
          title={t('prediction.why.farLonger.title')}
          message={t('prediction.why.farLonger.message', {
            context: exceededEffort.elevGainM > 0 ? undefined : 'flat',
            distance: formatDistance(exceededEffort.distanceM),
            gain: formatElevation(exceededEffort.elevGainM),
          })}
        />
      )}
      {isRough && (
        <Text color="textMuted">
          {runCount > 0
            ? t('prediction.why.rough.runs', {runCount})
            : t('prediction.why.rough.results', {count: finishes.length})}
        </Text>
      )}
      {explanation.steps.length > 1 && <TimeBreakdown explanation={explanation} />}
      {bestRuns.length > 0 && <BestRunList bestRuns={bestRuns} runCount={runCount} />}
      {(finishes.length > 0 || !isPast) && <FinishList finishes={finishes} canAdd={!isPast} />}
    </>
  );
}

function PredictionEvidence({race, times: {prediction, finishEstimate, reference}}) {
  const {t} = useTranslation();
  return (
    <Section title={t('prediction.title')}>
      <Text color="textMuted">
        {t('prediction.why.prediction', {
          context: prediction.predictedS > finishEstimate.estimatedS ? 'slower' : undefined,
          time: formatDuration(prediction.predictedS),
        })}
      </Text>
      <ReferenceCard {...{race, reference, prediction}} />
    </Section>
  );
}

/** Explains both `times` of `race`, and lists the activities that they leave out. */
export function ExplanationSheet({race, times, isPast, onClose}) {
  const {t} = useTranslation();
  const {explanation, error, reloadActivities} = useEstimateExplanation(race);
  const {finishEstimate, prediction} = times;
  return (
    <Sheet title={t('prediction.why.title')} onClose={onClose}>
      {error && <ErrorState error={error} onRetry={reloadActivities} />}
      {!error && !explanation && <LoadingState height={480} />}
      {explanation && (
        <>
          {finishEstimate && <EstimateEvidence {...{finishEstimate, explanation, isPast}} />}
          {explanation.doubtfulRuns.length > 0 && (
            <DoubtfulRunList doubtfulRuns={explanation.doubtfulRuns} />
          )}
          {prediction && <PredictionEvidence race={race} times={times} />}
        </>
      )}
    </Sheet>
  );
}
