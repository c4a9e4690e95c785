import {useNavigation} from '@react-navigation/native';
import {RACE_PRIORITIES, getRecoveryDays} from '@ridgepace/shared';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {
  Card,
  Column,
  IconLabel,
  ListRow,
  SegmentedControl,
  Text,
  useAction,
} from '../../components/index.js';
import {PriorityMark} from '../../components/training/PriorityMark.jsx';
import {useTrainingActions} from '../../data/training/useTraining.js';
import {describeTotals} from '../../i18n/describePlanSession.js';
import {formatDate, joinDetails} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {useTheme} from '../../theme/index.js';

function getEffectKey({priority, isTarget, isAfterTarget, isPriorityFixed}) {
  if (isTarget) return 'target';
  if (isAfterTarget) return 'afterTarget';
  return isPriorityFixed ? 'ultra' : priority;
}

/** The load weeks between the previous race and `race`. */
function TrainingBlock({race: {loadWeekCount, priority}}) {
  const {t} = useTranslation();
  const {spacing} = useTheme();
  const isTight = loadWeekCount === 0 && priority === 'A';
  return (
    <Column style={{paddingHorizontal: spacing.lg}}>
      <IconLabel
        icon={isTight ? TriangleAlert : TrendingUp}
        color={isTight ? 'warning' : undefined}
        label={t('training.season.loadWeeks', {count: loadWeekCount})}
      />
    </Column>
  );
}

/** `race` is one of `useSeasonRaces`. */
export function SeasonRace({race}) {
  const {t} = useTranslation();
  const {spacing} = useTheme();
  const navigation = useNavigation();
  const formatters = useUnitFormatters();
  const [setRacePriority] = useAction(useTrainingActions().setRacePriority);
  return (
    <>
      {race.loadWeekCount !== null && <TrainingBlock race={race} />}
      <Card testID={`season-${race.id}`} style={{paddingTop: spacing.xs}}>
        <ListRow
          leading={<PriorityMark priority={race.priority} size={40} />}
          title={race.name}
          subtitle={joinDetails([
            formatDate(race.date, 'weekdayDayMonth'),
            describeTotals(race, formatters),
          ])}
          onPress={() => navigation.navigate('RaceDetail', {raceId: race.id})}
        />
        {!race.isPriorityFixed && (
          <SegmentedControl
            label={t('training.season.priority', {name: race.name})}
            options={RACE_PRIORITIES.map(value => ({
              value,
              label: t('training.season.priorityName', {priority: value}),
            }))}
            value={race.priority}
            onChange={priority => setRacePriority(race.id, priority)}
          />
        )}
        <Column gap="xs">
          <Text>{t(`training.season.effects.${getEffectKey(race)}`)}</Text>
          <Text variant="caption" color="textMuted">
            {t('training.season.recovery', getRecoveryDays(race.distanceM))}
          </Text>
        </Column>
      </Card>
    </>
  );
}
