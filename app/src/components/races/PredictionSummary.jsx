import {getDistinctPlanS} from '@ridgepace/shared';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Info from 'lucide-react-native/icons/info';
import Target from 'lucide-react-native/icons/target';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRaceTimes} from '../../data/prediction/useRaceTimes.js';
import {useRecord} from '../../data/useRecords.js';
import {formatDuration} from '../../i18n/formatters.js';
import {formatFinishTime} from '../../i18n/racePlan/timeLabels.js';
import {defineStyles} from '../../theme/index.js';
import {Badge, Column, Icon, Row, Text, Touchable} from '../index.js';
import {DisplayDuration} from './DisplayDuration.jsx';
import {PlanTimeLine} from './PlanTimeLine.jsx';
import {TrainingDataPrompt} from './TrainingDataPrompt.jsx';

function PredictedTime({prediction: {predictedS, lowS, highS, rangePct}, isLead}) {
  const {t} = useTranslation();
  return (
    <Column accessible gap="none">
      <Text variant="caption" color="textMuted">
        {t('prediction.predictedFinish')}
      </Text>
      {isLead ? (
        <DisplayDuration testID="predicted-time" durationS={predictedS} />
      ) : (
        <Text testID="predicted-time" variant="heading">
          {formatDuration(predictedS)}
        </Text>
      )}
      <Text testID="predicted-range" color="textMuted">
        {t('prediction.range', {from: formatDuration(lowS), to: formatDuration(highS), rangePct})}
      </Text>
    </Column>
  );
}

function PlanTimeDisclosure({planTime}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Touchable
      testID="plan-time"
      aria-expanded={isExpanded}
      accessibilityHint={t('prediction.planTime.hint')}
      style={styles.disclosure}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <Row justify="space-between">
        <Row isWrapping flex={1} gap="none" align="baseline">
          <Text variant="bodyStrong">{t('prediction.planTime.prefix')}</Text>
          <Text variant="title" color="accent">
            {formatFinishTime(planTime.plannedS)}
          </Text>
          <Text variant="subheading"> </Text>
          <Text variant="bodyStrong">{t('prediction.planTime.suffix')}</Text>
        </Row>
        <Icon icon={isExpanded ? ChevronUp : Info} color="textMuted" />
      </Row>
      {isExpanded && (
        <Text color="textMuted">
          {t('prediction.planTime.explanation', {
            from: formatFinishTime(planTime.lowS),
            to: formatFinishTime(planTime.highS),
          })}
        </Text>
      )}
    </Touchable>
  );
}

/** The predicted time and range, the plan time and the goal, for use inside a HeroCard. */
export function PredictionSummary({race}) {
  const {t} = useTranslation();
  const times = useRaceTimes(race);
  const hasResult = useRecord('raceResult', race.id) !== null;
  const plannedS = getDistinctPlanS(times);

  if (!times.prediction && hasResult) {
    return <Text color="textMuted">{t('prediction.noneBeforeRace')}</Text>;
  }
  return (
    <Column>
      {times.prediction ? (
        <PredictedTime prediction={times.prediction} isLead={!hasResult} />
      ) : (
        <TrainingDataPrompt qualifyingCount={times.qualifyingCount} />
      )}
      {hasResult && <PlanTimeLine variant="subheading" plannedS={plannedS} />}
      {!hasResult && plannedS && <PlanTimeDisclosure planTime={times.planTime} />}
      {times.goalS !== null && (
        <Badge
          tone="accent"
          icon={Target}
          label={t('prediction.goal', {time: formatFinishTime(times.goalS)})}
        />
      )}
    </Column>
  );
}

const useStyles = defineStyles(({spacing}) => ({
  disclosure: {gap: spacing.sm, justifyContent: 'center'},
}));
