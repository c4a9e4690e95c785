import Settings from 'lucide-react-native/icons/settings';
import {useTranslation} from 'react-i18next';
import {IconButton, Screen} from '../../components/index.js';
import {EmailConfirmationNotice} from '../Settings/EmailConfirmationNotice.jsx';

export function RunnerProfileScreen({navigation}) {
  const {t} = useTranslation();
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
    </Screen>
  );
}
