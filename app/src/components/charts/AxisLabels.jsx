import {StyleSheet} from 'react-native';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {ChartLabel} from './ChartLabel.jsx';

export const AXIS_MARGINS = {marginLeft: 42, marginBottom: 22};
const LABEL_WIDTH = 56;

/** Labels in AXIS_MARGINS around a plot over distance. A tick has an `offset` along its axis. */
export function AxisLabels({verticalTicks, formatVerticalTick, distanceTicks}) {
  const {unitLabels} = useUnitFormatters();
  return (
    <>
      {verticalTicks.map(tick => (
        <ChartLabel
          key={tick.offset}
          align="right"
          style={[styles.verticalLabel, {top: tick.offset - 8}]}
        >
          {formatVerticalTick(tick)}
        </ChartLabel>
      ))}
      {distanceTicks.map(({value, offset}) => (
        <ChartLabel key={value} style={[styles.distanceLabel, {left: offset - LABEL_WIDTH / 2}]}>
          {value === 0 ? `0 ${unitLabels.distance}` : value}
        </ChartLabel>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  verticalLabel: {position: 'absolute', left: -LABEL_WIDTH - 9, width: LABEL_WIDTH},
  distanceLabel: {position: 'absolute', bottom: -AXIS_MARGINS.marginBottom, width: LABEL_WIDTH},
});
