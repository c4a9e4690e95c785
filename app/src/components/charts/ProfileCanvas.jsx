import {PIN_SIZE} from '@ridgepace/shared';
import {Canvas, Circle, Line, Path, Rect} from '@shopify/react-native-skia';
import {memo} from 'react';
import {themes, useTheme} from '../../theme/index.js';

// Bands mark the night, so they are deep blue in both themes.
const BAND_COLOR = themes.light.colors.info;
const BAND_OPACITIES = {light: 0.14, dark: 0.3};

/** The part of the elevation profile that stays the same while the runner scrubs or moves. */
export const ProfileCanvas = memo(function ProfileCanvas({layout, bands}) {
  const {colors, scheme} = useTheme();
  const {width, height, getX, gradeRuns} = layout;
  return (
    <Canvas style={{position: 'absolute', width, height}}>
      {bands.map(({fromM, toM}, index) => (
        <Rect
          key={index}
          x={getX(fromM)}
          y={0}
          width={getX(toM) - getX(fromM)}
          height={height}
          color={BAND_COLOR}
          opacity={BAND_OPACITIES[scheme]}
        />
      ))}
      {layout.elevationTicks.map(({value, offset}) => (
        <Line
          key={value}
          p1={{x: 0, y: offset}}
          p2={{x: width, y: offset}}
          color={colors.border}
          strokeWidth={1}
        />
      ))}
      {gradeRuns.map(({areaPath, gradeIndex}, index) => (
        <Path
          key={index}
          path={areaPath}
          color={colors.grades[gradeIndex]}
          opacity={0.25}
          antiAlias={false}
        />
      ))}
      {layout.pins.map(({pinX, x, y}, index) => (
        <Line
          key={index}
          p1={{x: pinX, y: PIN_SIZE}}
          p2={{x, y}}
          color={colors.controlBorder}
          opacity={0.6}
          strokeWidth={1}
        />
      ))}
      {gradeRuns.map(({linePath, gradeIndex}, index) => (
        <Path
          key={index}
          path={linePath}
          color={colors.grades[gradeIndex]}
          style="stroke"
          strokeWidth={2.5}
          strokeCap="round"
          strokeJoin="round"
        />
      ))}
      {layout.markers.map(({x, y}, index) => (
        <Circle key={index} cx={x} cy={y} r={2.5} color={colors.text} />
      ))}
    </Canvas>
  );
});
