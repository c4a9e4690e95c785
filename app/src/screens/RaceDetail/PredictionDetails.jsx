import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card, LoadingState, Section} from '../../components/index.js';
import {SplitRow, SplitTableHeader} from '../../components/racePlan/SplitRow.jsx';
import {useRaceSchedules} from '../../data/racePlan/useRaceSchedules.js';
import {useSplits} from '../../data/racePlan/useSplits.js';
import {defineStyles} from '../../theme/index.js';
import {ReferenceCard} from './ReferenceCard.jsx';

const PREVIEW_ROW_COUNT = 5;

function SplitsPreview({raceId, profile, schedule}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {splits, slowestPaceSPerKm} = useSplits(profile, schedule);
  return (
    <Section
      title={t('prediction.splits.preview')}
      action={{
        label: t('prediction.splits.showAll', {count: splits.length}),
        onPress: () => navigation.navigate('Splits', {raceId}),
      }}
    >
      <Card style={styles.table}>
        <SplitTableHeader />
        {splits.slice(0, PREVIEW_ROW_COUNT).map(split => (
          <SplitRow key={split.distanceM} split={split} slowestPaceSPerKm={slowestPaceSPerKm} />
        ))}
      </Card>
    </Section>
  );
}

/** The first splits and the reference activity. Renders nothing without a prediction. */
export function PredictionDetails({race}) {
  const {t} = useTranslation();
  const {profile, times, predictedSchedule, isLoading} = useRaceSchedules(race);
  if (!times.prediction) return null;
  return (
    <>
      {isLoading ? (
        <LoadingState height={340} />
      ) : (
        <SplitsPreview raceId={race.id} profile={profile} schedule={predictedSchedule} />
      )}
      <Section title={t('prediction.reference.title')}>
        <ReferenceCard race={race} {...times} />
      </Section>
    </>
  );
}

const useStyles = defineStyles(({spacing}) => ({
  table: {gap: 0, paddingVertical: spacing.xs},
}));
