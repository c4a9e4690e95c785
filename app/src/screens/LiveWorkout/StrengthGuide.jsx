import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  Card,
  Column,
  HeroCard,
  Icon,
  ListGroup,
  ListRow,
  ProgressBar,
  Row,
  Text,
} from '../../components/index.js';
import {formatDuration, formatDurationWithUnits} from '../../i18n/formatters.js';
import {CountdownRing} from './CountdownRing.jsx';

const RING_COLORS = {warmUp: 'warning', work: 'accent', switch: 'info', rest: 'info'};

function ExerciseInstructions({exercise}) {
  const {t} = useTranslation();
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="label" color="textMuted">
        {t('workouts.strength.instructions')}
      </Text>
      <Text variant="bodyLarge">
        {t(exercise ? `exercises.${exercise.code}.instructions` : 'workouts.strength.warmUp')}
      </Text>
      {exercise?.isProgressed && (
        <Text variant="bodyStrong" color="accent">
          {t(`exercises.${exercise.code}.progression`)}
        </Text>
      )}
      <Text variant="caption" color="textMuted">
        {t('workouts.strength.safety')}
      </Text>
    </Card>
  );
}

function ExerciseList({exercises, currentIndex}) {
  const {t} = useTranslation();
  const renderStatus = index =>
    index < currentIndex ? (
      <Icon icon={CircleCheck} color="accent" size={22} />
    ) : (
      index === currentIndex && <Badge tone="accent" label={t('workouts.strength.now')} />
    );
  return (
    <ListGroup>
      {exercises.map(({code, sets, workS, isPerSide}, index) => (
        <ListRow
          key={index}
          title={t(`exercises.${code}.name`)}
          subtitle={t(isPerSide ? 'workouts.strength.setsPerSide' : 'workouts.strength.sets', {
            sets,
            workS,
          })}
          color={index < currentIndex ? 'textMuted' : 'text'}
          trailing={renderStatus(index)}
        />
      ))}
    </ListGroup>
  );
}

function GuideHero({ring, title, subtitle, children}) {
  return (
    <HeroCard testID="strength-timer">
      <CountdownRing {...ring} />
      <Column gap="xs" aria-live="polite">
        <Text role="heading" aria-level={2} variant="title" align="center">
          {title}
        </Text>
        <Text variant="subheading" color="textMuted" align="center">
          {subtitle}
        </Text>
      </Column>
      {children}
    </HeroCard>
  );
}

/** The timer and the exercise to do now or, during a rest, to prepare for. */
export function StrengthGuide({workout: {exercises, pausedAtMs}, timerState}) {
  const {t} = useTranslation();
  const {phase, laterPhases, phaseRemainingMs} = timerState;
  const work =
    phase.kind === 'warmUp' ? null : [phase, ...laterPhases].find(({kind}) => kind === 'work');
  const exerciseIndex = work?.exerciseIndex ?? -1;
  const exercise = exercises[exerciseIndex];
  const nextExercise = exercises[exerciseIndex + 1];
  const setText =
    work &&
    t(`workouts.strength.set.${work.side ?? 'both'}`, {
      number: work.setIndex + 1,
      total: exercise.sets,
    });
  const workText = work === phase ? setText : t('workouts.strength.comingUp', {set: setText});
  return (
    <>
      <GuideHero
        ring={{
          fraction: phaseRemainingMs / 1000 / phase.durationS,
          color: pausedAtMs === null ? RING_COLORS[phase.kind] : 'textMuted',
          label: t(pausedAtMs === null ? `workouts.strength.phases.${phase.kind}` : 'live.paused'),
          timeText: formatDuration(Math.ceil(phaseRemainingMs / 1000)),
        }}
        title={t(exercise ? `exercises.${exercise.code}.name` : 'workouts.strength.warmUpTitle')}
        subtitle={work ? workText : t('workouts.strength.warmUpSubtitle')}
      >
        <Column gap="sm">
          <ProgressBar label={t('workouts.strength.progress')} fraction={timerState.fraction} />
          <Row isWrapping gap="xs" justify="space-between">
            <Text variant="bodyStrong">
              {nextExercise
                ? t('workouts.strength.next', {name: t(`exercises.${nextExercise.code}.name`)})
                : t('workouts.strength.last')}
            </Text>
            <Text color="textMuted">
              {t('workouts.strength.left', {
                duration: formatDurationWithUnits(timerState.remainingS),
              })}
            </Text>
          </Row>
        </Column>
      </GuideHero>
      <ExerciseInstructions exercise={exercise} />
      <ExerciseList exercises={exercises} currentIndex={exerciseIndex} />
    </>
  );
}

export function StrengthSummary({workout: {exercises}, timerState}) {
  const {t} = useTranslation();
  return (
    <>
      <GuideHero
        ring={{
          fraction: 1,
          color: 'accent',
          label: t('workouts.run.time'),
          timeText: formatDuration(timerState.activeS),
        }}
        title={t('workouts.strength.complete')}
        subtitle={t('workouts.strength.exerciseCount', {count: exercises.length})}
      />
      <ExerciseList exercises={exercises} currentIndex={exercises.length} />
    </>
  );
}
