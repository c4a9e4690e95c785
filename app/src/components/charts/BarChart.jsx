import {clampNumber} from '@ridgepace/shared';
import {View} from 'react-native';
import {defineStyles, useTheme} from '../../theme/index.js';
import {ChartLabel} from './ChartLabel.jsx';
import {ScrubArea} from './ScrubArea.jsx';
import {useMeasuredWidth} from './useMeasuredWidth.js';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 28;
const AXIS_LABEL_WIDTH = 72;

// A bar is narrower than a finger, so the whole chart is the control.
function BarSelector({bars, selectedKey, onSelect, ...props}) {
  const [width, handleLayout] = useMeasuredWidth();
  const selectedIndex = Math.max(
    0,
    bars.findIndex(bar => bar.key === selectedKey),
  );

  function selectBar(index) {
    const {key} = bars[clampNumber(index, 0, bars.length - 1)];
    if (key !== selectedKey) onSelect(key);
  }

  return (
    <ScrubArea
      share={selectedIndex / (bars.length - 1 || 1)}
      valueText={bars[selectedIndex].description}
      onScrub={x => selectBar(Math.floor((bars.length * x) / (width || 1)))}
      onStep={direction => selectBar(selectedIndex + direction)}
      onLayout={handleLayout}
      {...props}
    />
  );
}

/**
 * Vertical bars from zero. Each of `bars` is `{key, value, backgroundValue, color, label,
 * description}`: `backgroundValue` draws a grey bar behind the value, `color` names a colour token,
 * `label` is centred under the bar (give it to a few bars only) and `description` is the
 * accessibility value of a selectable bar. `label` describes the whole chart.
 */
export function BarChart({bars, height = 120, label, selectedKey, onSelect}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const maxValue = Math.max(0, ...bars.map(bar => Math.max(bar.value, bar.backgroundValue ?? 0)));
  const getBarHeight = value => Math.max(MIN_BAR_HEIGHT, (height * value) / (maxValue || 1));

  function renderBar(bar) {
    const isSelected = bar.key === selectedKey;
    return (
      <View key={bar.key} style={styles.column}>
        <View style={styles.plot}>
          {isSelected && <View style={styles.cursor} />}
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
          <ChartLabel color={isSelected ? 'text' : 'textMuted'} style={styles.axisLabel}>
            {bar.label}
          </ChartLabel>
        ) : null}
      </View>
    );
  }

  const viewProps = {style: styles.chart, children: bars.map(renderBar)};
  return onSelect ? (
    <BarSelector {...{bars, label, selectedKey, onSelect}} {...viewProps} />
  ) : (
    <View accessible role="img" aria-label={label} {...viewProps} />
  );
}

const useStyles = defineStyles(({colors, radii, spacing, typography}) => ({
  chart: {flexDirection: 'row'},
  column: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    gap: spacing.xs,
    paddingBottom: typography.small.lineHeight + spacing.xs,
  },
  plot: {alignSelf: 'stretch', alignItems: 'center', paddingTop: spacing.xs},
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: colors.controlBorder,
  },
  stack: {width: '70%', maxWidth: MAX_BAR_WIDTH},
  bar: {position: 'absolute', left: 0, right: 0, bottom: 0, borderRadius: radii.sm / 2},
  marker: {width: '70%', maxWidth: MAX_BAR_WIDTH, height: 3, borderRadius: radii.pill},
  selectedMarker: {backgroundColor: colors.text},
  axisLabel: {
    position: 'absolute',
    bottom: 0,
    width: AXIS_LABEL_WIDTH,
    maxWidth: AXIS_LABEL_WIDTH,
    pointerEvents: 'none',
  },
}));
