import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Settings from 'lucide-react-native/icons/settings';
import {useTranslation} from 'react-i18next';
import {EmailConfirmationNotice} from '../../components/account/EmailConfirmationNotice.jsx';
import {RestoreNotice} from '../../components/account/RestoreNotice.jsx';
import {IconButton, ListGroup, ListRow, Screen} from '../../components/index.js';
import {useMentalEntries} from '../../data/mental/useMentalLog.js';
import {useCalibration} from '../../data/progress/useProgress.js';
import {formatDate} from '../../i18n/formatters.js';
import {AbilitySection} from './AbilitySection.jsx';
import {FactorsHero} from './FactorsHero.jsx';
import {GoalsSection} from './GoalsSection.jsx';
import {RaceProgressSection} from './RaceProgressSection.jsx';
import {WeeklyVolumeSection} from './WeeklyVolumeSection.jsx';

export function RunnerProfileScreen({navigation}) {
  const {t} = useTranslation();
  const factors = useCalibration();
  const [lastEntry] = useMentalEntries();
  const {date, mood, confidence} = lastEntry ?? {};
  return (
    <Screen
      title={t('common.tabs.Profile')}
      headerActions={
        <IconButton
          icon={Settings}
          label={t('progress.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <EmailConfirmationNotice />
      <RestoreNotice showsProgress />
      <FactorsHero factors={factors} />
      <ListGroup>
        <ListRow
          icon={NotebookPen}
          title={t('mental.title')}
          subtitle={
            lastEntry
              ? t('progress.mental.last', {date: formatDate(date, 'dayMonth'), mood, confidence})
              : t('progress.mental.empty')
          }
          onPress={() => navigation.navigate('MentalLog')}
        />
      </ListGroup>
      <WeeklyVolumeSection />
      <AbilitySection />
      <RaceProgressSection />
      <GoalsSection />
    </Screen>
  );
}
