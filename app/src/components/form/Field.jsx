import {Children, useState} from 'react';
import {Platform, TextInput, View, useWindowDimensions} from 'react-native';
import {useServices} from '../../data/contexts.js';
import {defineStyles, useTheme} from '../../theme/index.js';
import {Column, Row} from '../Layout.jsx';
import {DenseText, Text} from '../Text.jsx';

// A tap on the unit focuses the input. A hit area ends at the bounds of its parent, the box.
const UNIT_HIT_SLOP = {right: 100};
const MIN_FIELD_WIDTHS = {number: 132, date: 164};

/** A label above any control, with its `error` or `hint` below. */
export function Field({label, hint, error, flex, children}) {
  return (
    <Column gap="xs" flex={flex}>
      {label ? (
        <Text variant="captionStrong" color="textMuted">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" variant="captionStrong" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** Fields of `kind` 'number' or 'date' side by side, or stacked when there is too little room. */
export function FieldRow({kind = 'number', children}) {
  const style = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_FIELD_WIDTHS[kind] * useWindowDimensions().fontScale,
  };
  return (
    <Row isWrapping align="flex-start">
      {Children.map(children, child => child && <View style={style}>{child}</View>)}
    </Row>
  );
}

/** `unit` is shown inside the box and `trailing` may hold an IconButton. Other props go to TextInput. */
export function TextField({
  label,
  hint,
  error,
  isInvalid = Boolean(error),
  unit,
  trailing,
  flex,
  style,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const {colors, scheme} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} flex={flex}>
      <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error || unit}
          // The numeric keypads of iOS have a key that closes them only if it is named.
          enterKeyHint={inputProps.multiline ? undefined : 'done'}
          // iOS keeps the caret of a multiline field above the keyboard only if the field grows.
          scrollEnabled={false}
          keyboardAppearance={scheme}
          hitSlop={unit ? UNIT_HIT_SLOP : undefined}
          maxFontSizeMultiplier={1.5}
          selectionColor={Platform.OS === 'ios' ? colors.accent : undefined}
          placeholderTextColor={colors.textMuted}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {unit ? (
          <DenseText>
            <Text color="textMuted" style={styles.unit}>
              {unit}
            </Text>
          </DenseText>
        ) : null}
        {trailing}
      </View>
    </Field>
  );
}

/** The platform's picker. `value` is 'YYYY-MM-DD' for `mode="date"` and 'HH:mm' for `mode="time"`. */
export function DateTimeField({label, hint, error, flex, ...inputProps}) {
  const styles = useStyles();
  const {DateTimeInput} = useServices();
  return (
    <Field label={label} hint={hint} error={error} flex={flex}>
      <DateTimeInput label={label} style={[styles.box, error && styles.invalid]} {...inputProps} />
    </Field>
  );
}

const useStyles = defineStyles(({colors, radii, spacing, typography}) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focused: {borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}`},
  invalid: {borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}`},
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    // The input covers the box's left padding, so that a tap there focuses it.
    marginLeft: -spacing.md,
    padding: 0,
    paddingLeft: spacing.md,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {minHeight: 112, paddingVertical: spacing.md, verticalAlign: 'top'},
  unit: {flexShrink: 0, pointerEvents: 'none'},
}));
