import {useTranslation} from 'react-i18next';
import {defineStyles} from '../../theme/index.js';
import {Button, Text, Touchable, useAction} from '../index.js';

/** Connects `source`, or reconnects it if its link has expired. */
export function ConnectButton({source}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [connectSource, isPending] = useAction(source.connectSource);
  const isExpired = source.status === 'expired';
  const label = t(isExpired ? 'sources.reconnect' : `sources.${source.name}.connect`);

  if (source.name === 'strava') {
    return (
      <Touchable
        aria-label={label}
        aria-busy={isPending}
        isDisabled={isPending}
        style={[styles.button, styles.strava]}
        onPress={connectSource}
      >
        <Text variant="bodyStrong" color="onStrava" align="center">
          {label}
        </Text>
      </Touchable>
    );
  }
  return (
    <Button
      isCompact
      variant="secondary"
      label={label}
      isPending={isPending}
      style={styles.button}
      onPress={connectSource}
    />
  );
}

const useStyles = defineStyles(({colors, radii, spacing}) => ({
  // The height that Strava's brand guidelines give its button.
  button: {minHeight: 48},
  strava: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.strava,
  },
}));
