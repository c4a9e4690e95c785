// Charts are described as SVG path data, for Skia, react-native-svg and plain HTML alike.
import {roundToDecimals} from '../core/math.js';

export const formatPoint = ({x, y}) => `${roundToDecimals(x, 1)} ${roundToDecimals(y, 1)}`;

export const buildPolylinePath = points => `M${points.map(formatPoint).join('L')}`;
