import {useNavigation} from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {Button, Notice, useAction} from '../../components/index.js';
import {useFileImportStatus} from '../../data/sources/files/useFileImport.js';
import {useSources} from '../../data/sources/useSources.js';

function SourceBanner({source}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [reconnectSource] = useAction(source.connectSource);
  const sourceName = t(`sources.${source.name}.name`);

  if (source.status === 'expired') {
    return (
      <Notice tone="warning" message={t('sources.strava.expired')}>
        <Button variant="link" label={t('sources.reconnect')} onPress={reconnectSource} />
      </Notice>
    );
  }
  // Routine checks and their failures while offline stay out of sight; the first import does not.
  const isFirstImport = source.lastSyncMs === null;
  const isInterrupted = source.error && (isFirstImport || source.error.code !== 'network');
  if (!source.isLinked || !(isInterrupted || (isFirstImport && source.isImporting))) return null;
  return (
    <Notice
      tone={isInterrupted ? 'warning' : 'neutral'}
      icon={RefreshCw}
      message={t(`sources.banner.${isInterrupted ? 'interrupted' : 'importing'}`, {sourceName})}
    >
      <Button
        variant="link"
        label={t('sources.viewImport')}
        onPress={() => navigation.navigate('ImportProgress')}
      />
    </Notice>
  );
}

function FilesBanner() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (useFileImportStatus() !== 'importing') return null;
  return (
    <Notice icon={RefreshCw} message={t('sources.banner.files')}>
      <Button
        variant="link"
        label={t('sources.viewImport')}
        onPress={() => navigation.navigate('ImportActivities')}
      />
    </Notice>
  );
}

/** Says so when the history on this phone may be incomplete. */
export function ImportStatusBanner() {
  const {sources} = useSources();
  return (
    <>
      {sources.map(source => (
        <SourceBanner key={source.name} source={source} />
      ))}
      <FilesBanner />
    </>
  );
}
