import {useNavigation} from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';
import {useHasRunnerData} from '../../data/account/useAccount.js';
import {useSessionState} from '../../data/contexts.js';
import {ListGroup, ListRow} from '../index.js';

/** Renders nothing unless an unconfirmed account has data to lose. */
export function BackupReminder() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {user} = useSessionState();
  if (!useHasRunnerData() || !user || user.isEmailConfirmed) return null;
  return (
    <ListGroup>
      <ListRow
        icon={CloudOff}
        color="warning"
        title={t('sync.states.emailUnconfirmed')}
        subtitle={t('sync.confirmFirst')}
        onPress={() => navigation.navigate('Settings')}
      />
    </ListGroup>
  );
}
