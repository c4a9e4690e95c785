import {View} from 'react-native';
import {defineStyles, useTheme} from '../theme/index.js';
import {Icon} from './Icon.jsx';
import {Row} from './Layout.jsx';
import {DenseText, Text} from './Text.jsx';
import {TONES} from './tones.js';
import {Touchable} from './Touchable.jsx';

/** `role` is 'checkbox', 'radio' or, for a chip without a state, 'button'. */
export function Chip({label, icon, isSelected = false, role = 'checkbox', ...props}) {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.chip, isSelected && styles.selected]}
      {...props}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text variant="bodyStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Single choice among `options`, each `{value, label, icon}`, as wrapping chips. */
export function ChipGroup({label, options, value, onChange}) {
  return (
    <Row role="radiogroup" aria-label={label} isWrapping gap="sm">
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

/** Single choice among a few short `options`, over the full width. */
export function SegmentedControl({label, options, value, onChange}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            style={[styles.segment, isSelected && styles.selected]}
            onPress={() => onChange(option.value)}
          >
            <DenseText>
              <Text variant="bodyStrong" align="center" color={isSelected ? 'background' : 'text'}>
                {option.label}
              </Text>
            </DenseText>
          </Touchable>
        );
      })}
    </View>
  );
}

/** A read-only status label. `tone` is a key of TONES. */
export function Badge({label, icon, tone = 'neutral', numberOfLines}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {foreground, background} = TONES[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}]}>
      {icon && <Icon icon={icon} color={foreground} size={14} />}
      <Text variant="small" color={foreground} numberOfLines={numberOfLines}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = defineStyles(({colors, radii, spacing}) => {
  const pill = {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    // A pill on one line, and a rounded box when a long label wraps.
    borderRadius: radii.lg,
    paddingVertical: spacing.xs,
    maxWidth: '100%',
  };
  return {
    chip: {
      ...pill,
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      backgroundColor: colors.surfaceMuted,
    },
    selected: {backgroundColor: colors.text},
    track: {flexDirection: 'row', borderRadius: radii.lg, backgroundColor: colors.surfaceMuted},
    segment: {...pill, flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm},
    badge: {
      ...pill,
      alignSelf: 'flex-start',
      gap: spacing.xs,
      paddingHorizontal: 10,
      borderRadius: radii.md,
    },
  };
});
