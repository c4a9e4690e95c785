import {useTranslation} from 'react-i18next';
import {formatDuration} from '../../i18n/formatters.js';
import {formatFinishTime} from '../../i18n/racePlan/timeLabels.js';
import {Badge, Column, Row, Text} from '../index.js';
import {DisplayFinishTime} from './DisplayDuration.jsx';
import {TrainingDataPrompt} from './TrainingDataPrompt.jsx';

function EstimatedTime({finishEstimate: {estimatedS, lowS, highS, isRough}, isLead}) {
  const {t} = useTranslation();
  return (
    <Column accessible gap="none">
      <Row isWrapping gap="sm">
        <Text variant="caption" color="textMuted">
          {t('prediction.estimate.title')}
        </Text>
        {isRough && <Badge label={t('prediction.estimate.rough')} />}
      </Row>
      {isLead ? (
        <DisplayFinishTime testID="estimated-time" durationS={estimatedS} />
      ) : (
        <Text testID="estimated-time" variant="heading">
          {formatFinishTime(estimatedS)}
        </Text>
      )}
      <Text
        testID="estimated-range"
        variant={isLead ? 'subheading' : 'body'}
        color={isLead ? 'accent' : 'textMuted'}
      >
        {t('prediction.estimate.range', {
          from: formatFinishTime(lowS),
          to: formatFinishTime(highS),
        })}
      </Text>
    </Column>
  );
}

function PredictedTime({prediction: {predictedS, lowS, highS, rangePct}}) {
  const {t} = useTranslation();
  return (
    <Column accessible gap="none">
      <Text variant="caption" color="textMuted">
        {t('prediction.title')}
      </Text>
      <Text testID="predicted-time" variant="subheading">
        {formatDuration(predictedS)}
      </Text>
      <Text testID="predicted-range" color="textMuted">
        {t('prediction.range', {from: formatDuration(lowS), to: formatDuration(highS), rangePct})}
      </Text>
    </Column>
  );
}

function MissingPrediction({race, times, hasResult}) {
  const {t} = useTranslation();
  if (hasResult) return <Text color="textMuted">{t('prediction.noneBeforeRace')}</Text>;
  return <TrainingDataPrompt race={race} qualifyingCount={times.qualifyingCount} />;
}

/** The finish estimate and the prediction, each with its range, for use inside a HeroCard. */
export function FinishTimes({race, times, hasResult}) {
  const {finishEstimate, prediction} = times;
  return (
    <>
      {finishEstimate && <EstimatedTime finishEstimate={finishEstimate} isLead={!hasResult} />}
      {prediction ? (
        <PredictedTime prediction={prediction} />
      ) : (
        <MissingPrediction race={race} times={times} hasResult={hasResult} />
      )}
    </>
  );
}
