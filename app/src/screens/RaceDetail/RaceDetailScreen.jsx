import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {Button, IconButton, Screen} from '../../components/index.js';
import {MissingRaceScreen} from '../../components/MissingRecordScreens.jsx';
import {RaceHero} from '../../components/races/RaceHero.jsx';
import {useDeleteRace} from '../../components/races/useDeleteRace.js';
import {useCourse} from '../../data/races/useCourse.js';
import {useRaceStatus} from '../../data/races/useRaceStatus.js';
import {useUnderWayCheck} from '../../data/races/useUnderWayCheck.js';
import {useToday} from '../../data/useClock.js';
import {useRecord} from '../../data/useRecords.js';
import {joinDetails} from '../../i18n/formatters.js';
import {CourseSections} from './CourseSections.jsx';
import {OfflineMapCard} from './OfflineMapCard.jsx';
import {PredictionDetails} from './PredictionDetails.jsx';
import {RaceDayActions} from './RaceDayActions.jsx';
import {RacePlanActions} from './RacePlanActions.jsx';

export function RaceDetailScreen({navigation, route}) {
  const {t} = useTranslation();
  const {raceId} = route.params;
  const race = useRecord('race', raceId);
  const result = useRecord('raceResult', raceId);
  const status = useRaceStatus(raceId);
  const isUnderWay = useUnderWayCheck();
  const today = useToday();
  const courseState = useCourse(race);
  const deleteRace = useDeleteRace(navigation.goBack);
  if (!race) return <MissingRaceScreen />;

  const entry = {race, result, status, isUnderWay: isUnderWay(race)};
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
        course={courseState.course}
        today={today}
        caption={joinDetails([t(`races.detail.types.${race.type}`), race.placeName])}
      >
        <RaceDayActions entry={entry} today={today} />
      </RaceHero>
      <RacePlanActions race={race} />
      <OfflineMapCard race={race} hasResult={entry.result !== null} />
      <CourseSections raceId={raceId} {...courseState} />
      <PredictionDetails race={race} />
      <Button
        variant="danger"
        icon={Trash}
        label={t('races.delete.action')}
        onPress={() => deleteRace(entry)}
      />
    </Screen>
  );
}
