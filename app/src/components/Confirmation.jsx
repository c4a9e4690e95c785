import {useEffect, useId} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {create} from 'zustand';
import {i18n} from '../i18n/index.js';
import {defineStyles} from '../theme/index.js';
import {Button} from './Button.jsx';
import {DialogLayer} from './DialogLayer.jsx';
import {Column} from './Layout.jsx';
import {Text} from './Text.jsx';

const useConfirmationStore = create(() => ({request: null, hostIds: []}));

export const useIsConfirmationOpen = isEnabled =>
  useConfirmationStore(state => isEnabled && state.request !== null);

/**
 * Shows `{title, message, confirmLabel, cancelLabel, isDestructive}` and resolves to the answer. The optional
 * button `alternativeLabel` answers 'alternative'.
 */
export function requestConfirmation(options) {
  Keyboard.dismiss();
  useConfirmationStore.getState().request?.resolve(false);
  return new Promise(resolve => useConfirmationStore.setState({request: {...options, resolve}}));
}

export function confirmDeletion({title, message}) {
  return requestConfirmation({
    title,
    message,
    confirmLabel: i18n.t('common.delete'),
    isDestructive: true,
  });
}

export function confirmDiscard() {
  return requestConfirmation({
    title: i18n.t('common.discard.title'),
    message: i18n.t('common.discard.message'),
    confirmLabel: i18n.t('common.discard.confirm'),
    cancelLabel: i18n.t('common.discard.cancel'),
    isDestructive: true,
  });
}

/** A sheet covers the root view, so each sheet has a host and the last one mounted renders. */
export function ConfirmationHost() {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hostId = useId();
  const request = useConfirmationStore(state =>
    state.hostIds.at(-1) === hostId ? state.request : null,
  );

  useEffect(() => {
    useConfirmationStore.setState(({hostIds}) => ({hostIds: [...hostIds, hostId]}));
    return () =>
      useConfirmationStore.setState(({hostIds}) => ({
        hostIds: hostIds.filter(id => id !== hostId),
      }));
  }, [hostId]);

  function answerRequest(answer) {
    useConfirmationStore.setState({request: null});
    request.resolve(answer);
  }

  if (!request) return null;
  return (
    <DialogLayer label={request.title} onClose={() => answerRequest(false)}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrim}
        contentContainerStyle={[
          styles.centered,
          {paddingTop: insets.top, paddingBottom: insets.bottom},
        ]}
      >
        <Column testID="confirmation" style={styles.dialog}>
          <Text role="heading" aria-level={2} variant="heading">
            {request.title}
          </Text>
          {request.message ? <Text color="textMuted">{request.message}</Text> : null}
          <Button
            variant={request.isDestructive ? 'danger' : 'primary'}
            label={request.confirmLabel}
            style={styles.firstButton}
            onPress={() => answerRequest(true)}
          />
          {request.alternativeLabel && (
            <Button
              variant="secondary"
              label={request.alternativeLabel}
              onPress={() => answerRequest('alternative')}
            />
          )}
          <Button
            variant="secondary"
            label={request.cancelLabel ?? t('common.cancel')}
            onPress={() => answerRequest(false)}
          />
        </Column>
      </ScrollView>
    </DialogLayer>
  );
}

const useStyles = defineStyles(({colors, radii, spacing}) => ({
  scrim: {backgroundColor: colors.scrim},
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    marginVertical: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  firstButton: {marginTop: spacing.sm},
}));
