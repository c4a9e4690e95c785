import {createContext, useContext} from 'react';
import {Text as NativeText} from 'react-native';
import {defineStyles, useTheme} from '../theme/index.js';

// Large variants are already legible, so they grow less with the system text size. At their limits
// the variants are still in order of size.
const MAX_FONT_SCALES = {display: 1, title: 1.15, heading: 1.3, subheading: 1.8};
const DENSE_MAX_FONT_SCALE = 1.15;

const MaxFontScaleContext = createContext(2);

/** Limits the growth of the text inside, for columns and bars that cannot wrap. */
export function DenseText({children}) {
  return <MaxFontScaleContext value={DENSE_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

/** `variant` names a typography token and `color` a colour token. */
export function Text({variant = 'body', color = 'text', align, style, ...props}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(maxFontScale, MAX_FONT_SCALES[variant] ?? Infinity)}
      style={[styles.base, styles[variant], {color: colors[color], textAlign: align}, style]}
      {...props}
    />
  );
}

/** Seconds or a unit, nested in a `display` text. */
export function DisplaySuffix(props) {
  const styles = useStyles();
  return (
    <Text
      variant="heading"
      maxFontSizeMultiplier={MAX_FONT_SCALES.display}
      style={styles.displaySuffix}
      {...props}
    />
  );
}

const useStyles = defineStyles(({typography}) => ({
  base: {flexShrink: 1, fontVariant: ['tabular-nums']},
  // Nested texts share one line height, because a smaller one would clip the larger digits on a phone.
  displaySuffix: {lineHeight: typography.display.lineHeight},
  ...typography,
}));
