import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {describeError} from '../i18n/describeError.js';
import {defineStyles, useTheme} from '../theme/index.js';
import {Button} from './Button.jsx';
import {Icon} from './Icon.jsx';
import {Column} from './Layout.jsx';
import {Text} from './Text.jsx';
import {TONES} from './tones.js';

/** `children` holds the buttons that say what to do next. */
export function EmptyState({icon, tone = 'accent', title, message, children}) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <Column style={styles.container}>
      <View style={[styles.iconCircle, {backgroundColor: colors[TONES[tone].background]}]}>
        <Icon icon={icon} color={TONES[tone].foreground} size={32} />
      </View>
      <Text role="heading" aria-level={2} variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      ) : null}
      {children && <Column style={styles.actions}>{children}</Column>}
    </Column>
  );
}

export function ErrorState({error, message, onRetry}) {
  const {t} = useTranslation();
  const isOffline = error?.code === 'network';
  return (
    <EmptyState
      icon={isOffline ? WifiOff : TriangleAlert}
      tone={isOffline ? 'neutral' : 'danger'}
      title={t(isOffline ? 'common.failure.offline' : 'common.failure.title')}
      message={message ?? describeError(error)}
    >
      {onRetry && <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />}
    </EmptyState>
  );
}

/** Reserves `height` points, so that the layout does not jump when the content arrives. */
export function LoadingState({height = 160, message}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Column align="center" justify="center" style={{minHeight: height}}>
      <ActivityIndicator
        accessible
        accessibilityLabel={message ?? t('common.loading')}
        color={colors.accent}
      />
      {message ? (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = defineStyles(({radii, spacing}) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.lg,
  },
  iconCircle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 72,
    height: 72,
    borderRadius: radii.pill,
  },
  actions: {marginTop: spacing.md},
}));
