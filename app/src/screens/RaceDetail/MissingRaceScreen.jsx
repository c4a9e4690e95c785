import {useNavigation} from '@react-navigation/native';
import FlagOff from 'lucide-react-native/icons/flag-off';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Screen} from '../../components/index.js';

/** Replaces a screen whose race no longer exists. */
export function MissingRaceScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon={FlagOff}
        tone="neutral"
        title={t('races.missing.title')}
        message={t('races.missing.message')}
      >
        <Button
          variant="secondary"
          label={t('races.missing.action')}
          onPress={() => navigation.popTo('Tabs', {screen: 'Races'})}
        />
      </EmptyState>
    </Screen>
  );
}
