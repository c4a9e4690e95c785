import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useSessionState} from '../../data/contexts.js';
import {useSources} from '../../data/sources/useSources.js';
import {Button, Card, Column, Row, requestConfirmation, showToast, useAction} from '../index.js';
import {ConnectButton} from './ConnectButton.jsx';
import {SourceHeader} from './SourceHeader.jsx';
import {SourceNotice} from './SourceNotice.jsx';

const BUTTON_STYLE = {flexGrow: 1};

function LinkedSourceActions({source}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {needsOnboarding} = useSessionState();
  const sourceName = t(`sources.${source.name}.name`);

  const [disconnectSource, isDisconnecting] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('sources.disconnect.title', {sourceName}),
      message: t(`sources.${source.name}.disconnectMessage`),
      confirmLabel: t('sources.disconnect.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await source.disconnectSource();
    showToast(t('sources.disconnect.done', {sourceName}));
  });

  return (
    <Row isWrapping gap="sm">
      {!needsOnboarding && (
        <Button
          isCompact
          variant="muted"
          label={t('sources.viewImport')}
          style={BUTTON_STYLE}
          onPress={() => navigation.navigate('ImportProgress')}
        />
      )}
      <Button
        isCompact
        variant="muted"
        label={t('sources.disconnect.action')}
        isPending={isDisconnecting}
        style={BUTTON_STYLE}
        onPress={disconnectSource}
      />
    </Row>
  );
}

/** One card per available source. `onConnected` is called when one of them becomes connected. */
export function SourceConnections({onConnected}) {
  const {t} = useTranslation();
  const {sources} = useSources();
  const connectedCount = sources.filter(source => source.status === 'connected').length;
  const previousCountRef = useRef(connectedCount);

  useEffect(() => {
    if (connectedCount > previousCountRef.current) onConnected?.();
    previousCountRef.current = connectedCount;
  }, [connectedCount, onConnected]);

  if (sources.length === 0) return null;
  return (
    <Column gap="sm">
      {sources.map(source => (
        <Card key={source.name} testID={`source-${source.name}`}>
          <SourceHeader
            name={source.name}
            isBusy={source.isImporting}
            caption={
              source.isLinked
                ? t('sources.counts', {replace: source})
                : t(`sources.${source.name}.description`)
            }
          />
          <SourceNotice source={source} />
          {source.status !== 'connected' && <ConnectButton source={source} />}
          {source.isLinked && <LinkedSourceActions source={source} />}
        </Card>
      ))}
    </Column>
  );
}
