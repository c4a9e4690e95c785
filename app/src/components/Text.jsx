import {Text as NativeText} from 'react-native';
import {defineStyles, useTheme} from '../theme/index.js';

// Large variants are already legible, so they grow less with the system text size.
const MAX_FONT_SCALES = {display: 1, title: 1.25, heading: 1.5};

/** `variant` names a typography token and `color` a colour token. */
export function Text({variant = 'body', color = 'text', align, style, ...props}) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[styles.base, styles[variant], {color: colors[color], textAlign: align}, style]}
      {...props}
    />
  );
}

const useStyles = defineStyles(({typography}) => ({
  base: {flexShrink: 1, fontVariant: ['tabular-nums']},
  ...typography,
}));
