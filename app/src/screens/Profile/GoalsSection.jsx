import {getLocalDate} from '@ridgepace/shared';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {
  Card,
  Column,
  ProgressBar,
  Row,
  Section,
  Sheet,
  Text,
  Touchable,
} from '../../components/index.js';
import {useGoals} from '../../data/progress/useProgress.js';
import {describeGoal} from '../../i18n/describeGoal.js';
import {formatDate} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {defineStyles} from '../../theme/index.js';
import {GoalMedal} from './GoalMedal.jsx';

const MIN_THREE_COLUMN_WIDTH = 300;

function GoalTile({goal, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width, fontScale} = useWindowDimensions();
  const {name, isUnlocked} = goal;
  return (
    <Touchable
      testID={`goal-${goal.code}`}
      aria-label={t(isUnlocked ? 'progress.goals.unlockedLabel' : 'progress.goals.lockedLabel', {
        name,
        status: goal.status,
      })}
      style={[styles.tile, {width: width / fontScale < MIN_THREE_COLUMN_WIDTH ? '50%' : '33.3%'}]}
      onPress={onPress}
    >
      <GoalMedal metric={goal.metric} text={goal.medalText} isUnlocked={isUnlocked} />
      <Text variant="captionStrong" align="center" style={styles.name}>
        {name}
      </Text>
      <Column aria-hidden gap="xs" style={styles.progress}>
        <ProgressBar fraction={goal.fraction} height={4} label={name} />
        <Text variant="small" color={isUnlocked ? 'accent' : 'textMuted'} align="center">
          {isUnlocked ? t('progress.goals.unlocked') : goal.shortStatus}
        </Text>
      </Column>
    </Touchable>
  );
}

function GoalSheet({goal, onClose}) {
  const {t} = useTranslation();
  const {isUnlocked, unlockedAt} = goal;
  const date = unlockedAt && formatDate(getLocalDate(unlockedAt), 'medium');
  return (
    <Sheet
      label={t(isUnlocked ? 'progress.goals.unlocked' : 'progress.goals.locked')}
      title={goal.name}
      onClose={onClose}
    >
      <Row gap="lg">
        <GoalMedal metric={goal.metric} text={goal.medalText} isUnlocked={isUnlocked} />
        <Text>{goal.rule}</Text>
      </Row>
      <ProgressBar fraction={goal.fraction} label={goal.name} />
      <Text variant="bodyStrong">
        {date ? t('progress.goals.unlockedOn', {date}) : goal.status}
      </Text>
    </Sheet>
  );
}

export function GoalsSection() {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatters = useUnitFormatters();
  const [openCode, setOpenCode] = useState(null);
  const goals = useGoals().map(goal => ({...goal, ...describeGoal(goal, formatters)}));
  const openGoal = goals.find(goal => goal.code === openCode);
  const unlockedCount = goals.filter(goal => goal.isUnlocked).length;
  return (
    <Section title={t('progress.goals.title')}>
      <Card>
        <Text variant="subheading">
          {t('progress.goals.total', {unlockedCount, goalCount: goals.length})}
        </Text>
        <Row isWrapping gap="none" align="stretch" style={styles.grid}>
          {goals.map(goal => (
            <GoalTile key={goal.code} goal={goal} onPress={() => setOpenCode(goal.code)} />
          ))}
        </Row>
      </Card>
      {openGoal && <GoalSheet goal={openGoal} onClose={() => setOpenCode(null)} />}
    </Section>
  );
}

const useStyles = defineStyles(({spacing}) => ({
  grid: {marginHorizontal: -spacing.md, rowGap: spacing.xl},
  tile: {alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs},
  name: {flexGrow: 1},
  progress: {width: '88%', maxWidth: 96},
}));
