import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {BackupReminder} from '../../components/account/BackupReminder.jsx';
import {RestoreNotice} from '../../components/account/RestoreNotice.jsx';
import {Button, Screen} from '../../components/index.js';
import {RaceHero} from '../../components/races/RaceHero.jsx';
import {useCourse} from '../../data/races/useCourse.js';
import {useRaceGroups} from '../../data/races/useRaceGroups.js';
import {describeRaceTotals} from '../../i18n/describeRace.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {AnalysisTeaser} from './AnalysisTeaser.jsx';
import {NoRaceHero} from './NoRaceHero.jsx';
import {ResultPrompt} from './ResultPrompt.jsx';
import {TodayWorkoutSection} from './TodayWorkoutSection.jsx';
import {TrainingPlanPrompt} from './TrainingPlanPrompt.jsx';

function NextRaceHero({entry}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatters = useUnitFormatters();
  const {course} = useCourse(entry.race);
  return (
    <RaceHero entry={entry} course={course} caption={describeRaceTotals(entry.race, formatters)}>
      <Button
        label={t('home.openRace')}
        onPress={() => navigation.navigate('RaceDetail', {raceId: entry.race.id})}
      />
    </RaceHero>
  );
}

export function HomeScreen() {
  const {t} = useTranslation();
  const {targets, past, awaitingResult} = useRaceGroups();
  const [nextEntry] = targets;
  return (
    <Screen title={t(nextEntry ? 'home.nextRace' : 'common.appName')}>
      {nextEntry && <RestoreNotice />}
      {awaitingResult && <ResultPrompt race={awaitingResult.race} />}
      {nextEntry ? (
        <NextRaceHero entry={nextEntry} />
      ) : (
        <NoRaceHero hasPastRaces={past.length > 0} />
      )}
      <BackupReminder />
      {nextEntry && <TrainingPlanPrompt entry={nextEntry} />}
      {!nextEntry?.isUnderWay && <TodayWorkoutSection />}
      <AnalysisTeaser />
    </Screen>
  );
}
