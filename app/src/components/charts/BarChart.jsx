import {Pressable, View} from 'react-native';
import {defineStyles, useTheme} from '../../theme/index.js';
import {Text} from '../Text.jsx';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 28;
const AXIS_LABEL_WIDTH = 72;

/**
 * Vertical bars from zero. Each of `bars` is `{key, value, backgroundValue, color, label,
 * description}`: `backgroundValue` draws a grey bar behind the value, `color` names a colour token,
 * `label` is centred under the bar (give it to a few bars only) and `description` is the
 * accessibility label of a selectable bar. `label` describes the whole chart.
 */
export function BarChart({bars, height = 120, label, selectedKey, onSelect}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const maxValue = Math.max(0, ...bars.map(bar => Math.max(bar.value, bar.backgroundValue ?? 0)));
  const getBarHeight = value => Math.max(MIN_BAR_HEIGHT, (height * value) / (maxValue || 1));

  function renderBar(bar) {
    const isSelected = bar.key === selectedKey;
    const Container = onSelect ? Pressable : View;
    const selectionProps = onSelect && {
      role: 'radio',
      'aria-label': bar.description ?? bar.label ?? String(bar.key),
      'aria-checked': isSelected,
      onPress: () => onSelect(bar.key),
    };
    return (
      <Container key={bar.key} style={styles.column} {...selectionProps}>
        <View style={[styles.plot, isSelected && styles.selectedPlot]}>
          <View style={[styles.stack, {height}]}>
            <View
              style={[
                styles.bar,
                {height: getBarHeight(bar.backgroundValue ?? 0), backgroundColor: colors.border},
              ]}
            />
            {bar.value > 0 && (
              <View
                style={[
                  styles.bar,
                  {height: getBarHeight(bar.value), backgroundColor: colors[bar.color ?? 'accent']},
                ]}
              />
            )}
          </View>
        </View>
        <View style={[styles.marker, isSelected && styles.selectedMarker]} />
        {bar.label ? (
          <Text
            variant="small"
            color={isSelected ? 'text' : 'textMuted'}
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.axisLabel}
          >
            {bar.label}
          </Text>
        ) : null}
      </Container>
    );
  }

  return (
    <View
      accessible={!onSelect}
      role={onSelect ? 'radiogroup' : 'img'}
      aria-label={label}
      style={styles.chart}
    >
      {bars.map(renderBar)}
    </View>
  );
}

const useStyles = defineStyles(({colors, radii, spacing}) => ({
  chart: {flexDirection: 'row'},
  column: {flex: 1, minWidth: 0, alignItems: 'center', gap: spacing.xs},
  plot: {alignSelf: 'stretch', alignItems: 'center', paddingTop: spacing.xs},
  selectedPlot: {borderRadius: radii.sm, backgroundColor: colors.accentTint},
  stack: {width: '70%', maxWidth: MAX_BAR_WIDTH},
  bar: {position: 'absolute', left: 0, right: 0, bottom: 0, borderRadius: radii.sm / 2},
  marker: {width: '70%', maxWidth: MAX_BAR_WIDTH, height: 3, borderRadius: radii.pill},
  selectedMarker: {backgroundColor: colors.text},
  axisLabel: {width: AXIS_LABEL_WIDTH, maxWidth: AXIS_LABEL_WIDTH, pointerEvents: 'none'},
}));
