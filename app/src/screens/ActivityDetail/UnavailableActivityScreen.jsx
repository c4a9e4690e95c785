import {useNavigation} from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, ErrorState, LoadingState, Screen} from '../../components/index.js';

/** Replaces a screen whose activity `lookup` is loading, has failed or found nothing. */
export function UnavailableActivityScreen({lookup: {isLoading, error, reloadActivities}}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      {isLoading && <LoadingState />}
      {error && <ErrorState error={error} onRetry={reloadActivities} />}
      {!isLoading && !error && (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('activities.missing.title')}
          message={t('activities.missing.message')}
        >
          <Button
            variant="secondary"
            label={t('sources.progress.viewHistory')}
            onPress={() => navigation.popTo('Tabs', {screen: 'History'})}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
