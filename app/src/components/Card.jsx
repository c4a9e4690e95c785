import {View} from 'react-native';
import {ThemeContext, defineStyles, inverseTheme} from '../theme/index.js';
import {Touchable} from './Touchable.jsx';

/** With `onPress` the whole card is one button, so it must not contain another control. */
export function Card({style, ...props}) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
}

/** The dark lead card of a screen. Its content always uses the dark theme; `artwork` fills its top edge. */
export function HeroCard({artwork, children, style, ...props}) {
  const styles = useStyles();
  return (
    <View style={[styles.hero, style]} {...props}>
      <ThemeContext value={inverseTheme}>
        {artwork}
        <View style={styles.heroContent}>{children}</View>
      </ThemeContext>
    </View>
  );
}

const useStyles = defineStyles(({colors, radii, spacing, cardShadow}) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
  hero: {
    marginHorizontal: -spacing.sm,
    borderRadius: radii.xl,
    backgroundColor: colors.surfaceInverse,
    overflow: 'hidden',
  },
  heroContent: {gap: spacing.lg, padding: spacing.xl},
}));
