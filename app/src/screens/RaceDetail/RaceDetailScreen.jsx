import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {Button, Divider, IconButton, Screen} from '../../components/index.js';
import {MissingRaceScreen} from '../../components/MissingRecordScreens.jsx';
import {RaceHero} from '../../components/races/RaceHero.jsx';
import {useDeleteRace} from '../../components/races/useDeleteRace.js';
import {ReadinessRow} from '../../components/training/ReadinessRow.jsx';
import {useTrainingBefore} from '../../data/prediction/useEstimateDetails.js';
import {useRaceSchedules} from '../../data/racePlan/useRaceSchedules.js';
import {useRaceEntry} from '../../data/races/useRaceGroups.js';
import {joinDetails} from '../../i18n/formatters.js';
import {CourseSections} from './CourseSections.jsx';
import {OddsSection} from './OddsSection.jsx';
import {OfflineMapCard} from './OfflineMapCard.jsx';
import {RaceDayActions} from './RaceDayActions.jsx';
import {RacePlanActions} from './RacePlanActions.jsx';
import {RaceTotals} from './RaceTotals.jsx';
import {SplitsSection} from './SplitsSection.jsx';
import {TrendSection} from './TrendSection.jsx';

function RaceDetail({entry, navigation}) {
  const {t} = useTranslation();
  const {race} = entry;
  const raceId = race.id;
  // The reference of a past race is among activities that launch does not load.
  useTrainingBefore(race.date);
  const planning = useRaceSchedules(race);
  const deleteRace = useDeleteRace(navigation.goBack);
  const isAhead = !entry.result && (entry.phase !== 'over' || entry.dayCount === 0);
  return (
    <Screen
      title={t('races.detail.title')}
      headerActions={
        <IconButton
          icon={Pencil}
          label={t('races.edit')}
          onPress={() => navigation.navigate('RaceForm', {raceId})}
        />
      }
    >
      <RaceHero
        entry={entry}
        course={planning.course}
        caption={joinDetails([t(`races.detail.types.${race.type}`), race.placeName])}
      >
        <Divider />
        <RaceTotals race={race} />
        <RaceDayActions entry={entry} />
      </RaceHero>
      <RacePlanActions entry={entry} />
      <CourseSections raceId={raceId} {...planning} />
      <OfflineMapCard race={race} hasResult={entry.result !== null} />
      <SplitsSection planning={planning} />
      {isAhead && <OddsSection planning={planning} />}
      {isAhead && planning.times.finishEstimate && <TrendSection race={race} />}
      {entry.phase === 'planning' && !entry.result && <ReadinessRow race={race} />}
      <Button
        variant="danger"
        icon={Trash}
        label={t('races.delete.action')}
        onPress={() => deleteRace(entry)}
      />
    </Screen>
  );
}

export function RaceDetailScreen({navigation, route}) {
  const entry = useRaceEntry(route.params.raceId);
  return entry ? <RaceDetail entry={entry} navigation={navigation} /> : <MissingRaceScreen />;
}
