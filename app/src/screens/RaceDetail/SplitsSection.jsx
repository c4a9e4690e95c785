import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card, LoadingState, Section} from '../../components/index.js';
import {ScheduleSwitch, useScheduleSelection} from '../../components/racePlan/ScheduleSwitch.jsx';
import {SplitRow, SplitTableHeader} from '../../components/racePlan/SplitRow.jsx';
import {useSplits} from '../../data/racePlan/useSplits.js';
import {defineStyles} from '../../theme/index.js';

const PREVIEW_ROW_COUNT = 5;

function SplitsPreview({planning}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const selection = useScheduleSelection(planning);
  const {splits, ...rowProps} = useSplits(planning.profile, selection.schedule);
  return (
    <Section
      title={t('prediction.splits.title')}
      action={{
        label: t('prediction.splits.showAll', {count: splits.length}),
        onPress: () => navigation.navigate('Splits', {raceId: planning.race.id}),
      }}
    >
      <ScheduleSwitch selection={selection} />
      <Card style={styles.table}>
        <SplitTableHeader hasHills={rowProps.hasHills} />
        {splits.slice(0, PREVIEW_ROW_COUNT).map(split => (
          <SplitRow key={split.distanceM} split={split} {...rowProps} />
        ))}
      </Card>
    </Section>
  );
}

/** The first splits, once the race has a time. `planning` comes from `useRaceSchedules`. */
export function SplitsSection({planning}) {
  if (!planning.schedules) return null;
  return planning.isLoading ? <LoadingState height={420} /> : <SplitsPreview planning={planning} />;
}

const useStyles = defineStyles(({spacing}) => ({
  table: {gap: 0, paddingVertical: spacing.xs},
}));
