import {useTranslation} from 'react-i18next';
import {defineStyles} from '../theme/index.js';
import {Column, Row} from './Layout.jsx';
import {Text} from './Text.jsx';

/** A number under its label and unit. `variant` is the number's typography token. */
export function Metric({
  label,
  unit,
  value,
  hint,
  variant = 'heading',
  color,
  isTile,
  style,
  ...props
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Column accessible gap="xs" style={[styles.metric, isTile && styles.tile, style]} {...props}>
      <Text variant="caption" color="textMuted">
        {unit ? t('common.labelWithUnit', {label, unit}) : label}
      </Text>
      <Text variant={variant} color={color}>
        {value}
      </Text>
      {hint ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** Spreads metrics over the width, and wraps them when they do not fit. */
export function MetricRow(props) {
  return <Row isWrapping align="stretch" justify="space-between" {...props} />;
}

const useStyles = defineStyles(({colors, radii, spacing}) => ({
  metric: {maxWidth: '100%'},
  tile: {
    flexGrow: 1,
    flexBasis: 120,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceMuted,
  },
}));
