import Plug from 'lucide-react-native/icons/plug';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Screen} from '../../components/index.js';
import {ImportProgressList} from '../../components/sources/ImportProgressList.jsx';
import {SourceConnections} from '../../components/sources/SourceConnections.jsx';
import {useSources} from '../../data/sources/useSources.js';

export function ImportProgressScreen({navigation}) {
  const {t} = useTranslation();
  const {hasConnectedSource} = useSources();
  const title = t('sources.progress.title');

  if (!hasConnectedSource) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={Plug}
          title={t('sources.progress.emptyTitle')}
          message={t('sources.progress.emptyMessage')}
        />
        <SourceConnections />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={
        <Button
          label={t('sources.progress.viewHistory')}
          onPress={() => navigation.popTo('Tabs', {screen: 'History'})}
        />
      }
    >
      <ImportProgressList />
    </Screen>
  );
}
