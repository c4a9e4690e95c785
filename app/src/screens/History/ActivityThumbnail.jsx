import {createOutlineProjection, decodeLine} from '@ridgepace/shared';
import {useMemo} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {KIND_ICONS} from '../../components/activities/kindIcons.js';
import {Icon} from '../../components/index.js';
import {defineStyles, useTheme} from '../../theme/index.js';

const SIZE = 60;
const FRAME = {width: SIZE, height: SIZE, padding: 9};

const THUMBNAIL_COLORS = {
  run: {foreground: 'text', background: 'surfaceMuted'},
  trail: {foreground: 'accent', background: 'accentTint'},
  hike: {foreground: 'warning', background: 'warningTint'},
  strength: {foreground: 'info', background: 'surfaceMuted'},
};

function buildThumbnailPath(trackPolyline) {
  const line = decodeLine(trackPolyline ?? '');
  return line.lats.length > 1 ? createOutlineProjection([line], FRAME).buildPath(line) : null;
}

/** The route's shape, or the icon of the kind when there is no route. */
export function ActivityThumbnail({activity: {kind, trackPolyline}}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const path = useMemo(() => buildThumbnailPath(trackPolyline), [trackPolyline]);
  const {foreground, background} = THUMBNAIL_COLORS[kind];
  return (
    <View aria-hidden style={[styles.tile, {backgroundColor: colors[background]}]}>
      {path ? (
        <Svg width={SIZE} height={SIZE}>
          <Path
            d={path}
            fill="none"
            stroke={colors[foreground]}
            strokeWidth={2}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        </Svg>
      ) : (
        <Icon icon={KIND_ICONS[kind]} color={foreground} size={26} />
      )}
    </View>
  );
}

const useStyles = defineStyles(({radii}) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE,
    height: SIZE,
    borderRadius: radii.md,
  },
}));
