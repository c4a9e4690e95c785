import {useTheme} from '../theme/index.js';

/** A decorative Lucide icon in a colour token. */
export function Icon({icon: Glyph, color = 'text', size = 20}) {
  return <Glyph aria-hidden color={useTheme().colors[color]} size={size} style={{flexShrink: 0}} />;
}
