import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {Button, IconButton, Screen} from '../../components/index.js';
import {MissingRaceScreen} from '../../components/MissingRecordScreens.jsx';
import {RaceHero} from '../../components/races/RaceHero.jsx';
import {RankingEntry} from '../../components/races/RankingEntry.jsx';
import {useDeleteRace} from '../../components/races/useDeleteRace.js';
import {useCourse} from '../../data/races/useCourse.js';
import {useRaceStatus} from '../../data/races/useRaceStatus.js';
import {useToday} from '../../data/useClock.js';
import {useRecord} from '../../data/useRecords.js';
import {joinDetails} from '../../i18n/formatters.js';
import {CourseSections} from './CourseSections.jsx';
import {PredictionDetails} from './PredictionDetails.jsx';
import {RacePlanActions} from './RacePlanActions.jsx';
import {RaceResultCard} from './RaceResultCard.jsx';
import {StartLiveButton} from './StartLiveButton.jsx';

export function RaceDetailScreen({navigation, route}) {
  const {t} = useTranslation();
  const {raceId} = route.params;
  const race = useRecord('race', raceId);
  const entry = {race, result: useRecord('raceResult', raceId), status: useRaceStatus(raceId)};
  const today = useToday();
  const courseState = useCourse(race);
  const deleteRace = useDeleteRace(navigation.goBack);
  if (!race) return <MissingRaceScreen />;

  // After the race its result matters more than its preparation.
  const isOver = entry.status !== 'live' && (entry.result !== null || race.date < today);
  const isRaceDay = race.date === today;
  const outcome = (
    <>
      <RaceResultCard race={race} />
      <RankingEntry race={race} />
    </>
  );
  return (
    <Screen
      title={race.name}
      subtitle={joinDetails([t(`races.types.${race.type}`), race.placeName])}
      headerActions={
        <IconButton
          icon={Pencil}
          label={t('races.edit')}
          onPress={() => navigation.navigate('RaceForm', {raceId})}
        />
      }
    >
      <RaceHero entry={entry} course={courseState.course} today={today} />
      {isOver && outcome}
      {isRaceDay && <StartLiveButton race={race} />}
      <RacePlanActions race={race} />
      {!isRaceDay && <StartLiveButton race={race} variant="secondary" />}
      {!isOver && outcome}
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
