import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {clampNumber, createOutlineProjection} from '@ridgepace/shared';
import {useTheme} from '../../theme/index.js';
import {ContourLines} from './ContourLines.jsx';
import {useMeasuredWidth} from './useMeasuredWidth.js';

const STROKE = {fill: 'none', strokeLinejoin: 'round', strokeLinecap: 'round'};
const POSITION_RADIUS = 7;

const hasPoints = line => line?.lats.length > 0;

function OutlineDrawing({line, trail, position, width, height, padding}) {
  const {colors} = useTheme();
  // The course alone sets the frame, so that it stays still while the runner moves.
  const frame = [line, trail].find(hasPoints) ?? position;
  const {projectPoint, buildPath} = useMemo(
    () =>
      createOutlineProjection([frame.lats ? frame : {lats: [frame.lat], lons: [frame.lon]}], {
        width,
        height,
        padding,
      }),
    [frame, width, height, padding],
  );
  const linePath = useMemo(() => line && buildPath(line), [line, buildPath]);
  const trailPath = useMemo(() => trail && buildPath(trail), [trail, buildPath]);

  // A position outside the frame is shown at its edge.
  function getCentre(lat, lon) {
    const {x, y} = projectPoint(lat, lon);
    return {
      cx: clampNumber(x, POSITION_RADIUS, width - POSITION_RADIUS),
      cy: clampNumber(y, POSITION_RADIUS, height - POSITION_RADIUS),
    };
  }
  const ring = {stroke: colors.surface, strokeWidth: 2};
  const positionCentre = position && getCentre(position.lat, position.lon);

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      {linePath ? <Path d={linePath} stroke={colors.text} strokeWidth={2.5} {...STROKE} /> : null}
      {trailPath ? (
        <Path d={trailPath} stroke={colors.accent} strokeWidth={3.5} {...STROKE} />
      ) : null}
      {linePath ? (
        <>
          <Circle
            {...getCentre(line.lats.at(-1), line.lons.at(-1))}
            r={5}
            fill={colors.text}
            {...ring}
          />
          <Circle
            {...getCentre(line.lats[0], line.lons[0])}
            r={6}
            fill={position ? colors.text : colors.accent}
            {...ring}
          />
        </>
      ) : null}
      {position && (
        <>
          <Circle {...positionCentre} r={2 * POSITION_RADIUS} fill={colors.accent} opacity={0.25} />
          <Circle {...positionCentre} r={POSITION_RADIUS} fill={colors.accent} {...ring} />
        </>
      )}
    </Svg>
  );
}

/**
 * Draws `line` and the `trail` covered so far, each `{lats, lons}`, and `position`, with north up. All
 * three are optional. `hasContours` adds the backdrop that a HeroCard's artwork has.
 */
export function RouteOutline({line, trail, position, height = 200, padding = 24, hasContours}) {
  const {t} = useTranslation();
  const [width, handleLayout] = useMeasuredWidth();
  const hasContent = hasPoints(line) || hasPoints(trail) || Boolean(position);
  return (
    <View
      accessible
      role="img"
      aria-label={t('races.outline')}
      testID="route-outline"
      style={{height}}
      onLayout={handleLayout}
    >
      {hasContours && <ContourLines />}
      {width > 0 && hasContent && (
        <OutlineDrawing {...{line, trail, position, width, height, padding}} />
      )}
    </View>
  );
}
