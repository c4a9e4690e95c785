import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {useSources} from '../../data/sources/useSources.js';
import {formatDateTime, formatNumber} from '../../i18n/formatters.js';
import {Button, Card, Column, MetricRow, MetricTile, Text} from '../index.js';
import {ConnectButton} from './ConnectButton.jsx';
import {SourceHeader} from './SourceHeader.jsx';
import {SourceNotice} from './SourceNotice.jsx';

const TILE_STYLE = {flexBasis: 100};

function ImportProgressCard({source}) {
  const {t} = useTranslation();
  const isInterrupted = source.status === 'expired' || Boolean(source.error);
  const isComplete = !isInterrupted && !source.isImporting && source.lastSyncMs !== null;
  const caption = isComplete
    ? t('sources.progress.updated', {time: formatDateTime(source.lastSyncMs, 'dayMonth')})
    : t(isInterrupted ? 'sources.progress.interrupted' : 'sources.importing');

  return (
    <Card testID={`import-${source.name}`}>
      <SourceHeader name={source.name} caption={caption} isBusy={source.isImporting} />
      <MetricRow gap="sm">
        {['importedCount', 'skippedCount'].map(countName => (
          <MetricTile
            key={countName}
            testID={countName}
            variant="title"
            label={t(`sources.progress.${countName}`)}
            value={formatNumber(source[countName])}
            color={countName === 'importedCount' ? 'accent' : 'text'}
            style={TILE_STYLE}
          />
        ))}
      </MetricRow>
      <SourceNotice source={source} />
      {source.status === 'expired' && <ConnectButton source={source} />}
      {isComplete && (
        <>
          <Text color="textMuted">{t('sources.progress.added', {count: source.addedCount})}</Text>
          <Button
            isCompact
            variant="secondary"
            icon={RefreshCw}
            label={t('sources.progress.importAgain')}
            onPress={source.importActivities}
          />
        </>
      )}
      {source.name === 'strava' && (
        <Text variant="small" color="textMuted" align="center">
          {t('sources.strava.attribution')}
        </Text>
      )}
    </Card>
  );
}

/** The counts, errors and actions of each linked source. */
export function ImportProgressList() {
  const {t} = useTranslation();
  const linkedSources = useSources().sources.filter(source => source.isLinked);
  if (linkedSources.length === 0) return null;
  return (
    <Column>
      {linkedSources.map(source => (
        <ImportProgressCard key={source.name} source={source} />
      ))}
      <Text variant="caption" color="textMuted">
        {t('sources.progress.explanation')}
      </Text>
    </Column>
  );
}
