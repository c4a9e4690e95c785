import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {formatDuration} from '../../i18n/formatters.js';
import {formatFinishTime} from '../../i18n/racePlan/timeLabels.js';
import {useTheme} from '../../theme/index.js';
import {Badge, Button, Column, Icon, Row, Text, Touchable} from '../index.js';
import {DisplayFinishTime} from './DisplayDuration.jsx';
import {TrainingDataPrompt} from './TrainingDataPrompt.jsx';

function EstimatedTime({finishEstimate: {estimatedS, lowS, highS, isRough}, isLead}) {
  const {t} = useTranslation();
  return (
    <Column gap="none">
      <Row isWrapping gap="xs" justify="space-between">
        <Text variant="caption" color="textMuted">
          {t('prediction.estimate.title')}
        </Text>
        <Row gap="none">
          <Text variant="captionStrong" color="accent">
            {t('prediction.why.title')}
          </Text>
          <Icon icon={ChevronRight} color="accent" size={16} />
        </Row>
      </Row>
      <Row isWrapping gap="sm">
        {isLead ? (
          <DisplayFinishTime testID="estimated-time" durationS={estimatedS} />
        ) : (
          <Text testID="estimated-time" variant="heading">
            {formatFinishTime(estimatedS)}
          </Text>
        )}
        {isRough && (
          <Column>
            <Badge label={t('prediction.estimate.rough')} />
          </Column>
        )}
      </Row>
      <Text
        testID="estimated-range"
        variant={isLead ? 'subheading' : 'body'}
        color={isLead ? 'text' : 'textMuted'}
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
    <Column gap="none">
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

function MissingPrediction({entry: {result, dayCount}, times}) {
  const {t} = useTranslation();
  if (result) return <Text color="textMuted">{t('prediction.noneBeforeRace')}</Text>;
  return (
    <TrainingDataPrompt
      qualifyingCount={times.qualifyingCount}
      isLead={!times.finishEstimate}
      isPast={dayCount < 0}
    />
  );
}

/** The finish estimate and the prediction, each with its range, for use inside a HeroCard. */
export function FinishTimes({entry, times, onExplain}) {
  const {t} = useTranslation();
  const {spacing} = useTheme();
  const {finishEstimate, prediction, recordingErrorCount} = times;
  return (
    <>
      {finishEstimate && (
        <Touchable testID="finish-times" style={{gap: spacing.lg}} onPress={onExplain}>
          <EstimatedTime finishEstimate={finishEstimate} isLead={!entry.result} />
          {prediction && <PredictedTime prediction={prediction} />}
        </Touchable>
      )}
      {!prediction && <MissingPrediction entry={entry} times={times} />}
      {!finishEstimate && recordingErrorCount > 0 && (
        <Button
          variant="link"
          label={t('prediction.why.setAside', {count: recordingErrorCount})}
          onPress={onExplain}
        />
      )}
    </>
  );
}
