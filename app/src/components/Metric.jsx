import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {defineStyles} from '../theme/index.js';
import {Column, Row} from './Layout.jsx';
import {Text} from './Text.jsx';

const MIN_TILE_WIDTH = 120;

/** A number under its label and unit. `variant` is the number's typography token. */
export function Metric({label, unit, value, hint, variant = 'heading', color, style, ...props}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Column accessible gap="xs" style={[styles.metric, style]} {...props}>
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

export function MetricTile({style, ...props}) {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  return (
    <Metric style={[styles.tile, {flexBasis: MIN_TILE_WIDTH * fontScale}, style]} {...props} />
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
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceMuted,
  },
}));
