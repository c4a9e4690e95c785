import {useWindowDimensions} from 'react-native';
import {useTheme} from '../theme/index.js';

// The window width divided by the font scale.
const MIN_OPTIONAL_ICON_WIDTH = 260;

/** A decorative Lucide icon in a colour token. */
export function Icon({icon: Glyph, color = 'text', size = 20}) {
  return <Glyph aria-hidden color={useTheme().colors[color]} size={size} style={{flexShrink: 0}} />;
}

/** An icon before a label. It is omitted when enlarged text needs its width. */
export function OptionalIcon(props) {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_OPTIONAL_ICON_WIDTH ? null : <Icon {...props} />;
}
