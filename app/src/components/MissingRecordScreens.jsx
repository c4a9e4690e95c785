import {useNavigation} from '@react-navigation/native';
import FlagOff from 'lucide-react-native/icons/flag-off';
import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';
import {Button} from './Button.jsx';
import {Screen} from './Screen.jsx';
import {EmptyState, ErrorState, LoadingState} from './States.jsx';

function MissingRecordScreen({actionLabel, tabName, ...stateProps}) {
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState tone="neutral" {...stateProps}>
        <Button
          variant="secondary"
          label={actionLabel}
          onPress={() => navigation.popTo('Tabs', {screen: tabName})}
        />
      </EmptyState>
    </Screen>
  );
}

/** Replaces a screen whose race no longer exists. */
export function MissingRaceScreen() {
  const {t} = useTranslation();
  return (
    <MissingRecordScreen
      icon={FlagOff}
      title={t('races.missing.title')}
      message={t('races.missing.message')}
      actionLabel={t('races.missing.action')}
      tabName="Races"
    />
  );
}

/** Replaces a screen whose activity `lookup` is loading, has failed or found nothing. */
export function MissingActivityScreen({lookup: {isLoading, error, reloadActivities}}) {
  const {t} = useTranslation();
  if (isLoading || error) {
    return (
      <Screen>
        {error ? <ErrorState error={error} onRetry={reloadActivities} /> : <LoadingState />}
      </Screen>
    );
  }
  return (
    <MissingRecordScreen
      icon={SearchX}
      title={t('activities.missing.title')}
      message={t('activities.missing.message')}
      actionLabel={t('sources.progress.viewHistory')}
      tabName="History"
    />
  );
}
