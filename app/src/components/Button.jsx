import {ActivityIndicator} from 'react-native';
import {defineStyles, useTheme} from '../theme/index.js';
import {Icon, OptionalIcon} from './Icon.jsx';
import {Text} from './Text.jsx';
import {Touchable} from './Touchable.jsx';

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'danger',
  muted: 'text',
  link: 'accent',
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isPending,
  isDisabled,
  style,
  ...props
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const color = CONTENT_COLORS[variant];
  const isSmall = isCompact || variant === 'link';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      isDisabled={isDisabled || isPending}
      style={[
        styles.base,
        isSmall ? styles.compact : styles.regular,
        styles[variant],
        variant === 'primary' && !isSmall && !isDisabled && styles.glow,
        style,
      ]}
      {...props}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <OptionalIcon icon={icon} color={color} />
      )}
      <Text variant={isSmall ? 'bodyStrong' : 'subheading'} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** A round button. `label` is its accessibility label. */
export function IconButton({label, icon, variant = 'muted', size = 44, ...props}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.base, styles[variant], {width: size, height: size}]}
      {...props}
    >
      <Icon icon={icon} color={CONTENT_COLORS[variant]} size={22} />
    </Touchable>
  );
}

const useStyles = defineStyles(({colors, radii, spacing, buttonGlow}) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.pill,
  },
  regular: {minHeight: 56, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  compact: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
  glow: {boxShadow: buttonGlow},
  primary: {backgroundColor: colors.accent},
  secondary: {borderWidth: 1, borderColor: colors.controlBorder},
  danger: {backgroundColor: colors.dangerTint},
  muted: {backgroundColor: colors.surfaceMuted},
  link: {paddingHorizontal: 0},
}));
