import {useWindowDimensions} from 'react-native';
import {ContourBackdrop} from '../charts/ContourLines.jsx';
import {Column, HeroCard, Text} from '../index.js';

const GROW = {flexGrow: 1};
// Below this window height, full-size artwork and title would push the main button out of view.
const MIN_TALL_WINDOW_HEIGHT = 700;

/** Fills a tab that has no data yet. `Artwork` takes a `height`; `children` holds the buttons. */
export function EmptyTabHero({Artwork, title, message, children}) {
  const {height, fontScale} = useWindowDimensions();
  const isTall = height / fontScale >= MIN_TALL_WINDOW_HEIGHT;
  const artwork = (
    <Column justify="flex-end" style={GROW}>
      <ContourBackdrop />
      <Artwork height={isTall ? 190 : 130} />
    </Column>
  );
  return (
    <HeroCard style={GROW} artwork={artwork}>
      <Column gap="sm">
        <Text role="heading" aria-level={2} variant={isTall ? 'title' : 'heading'}>
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </Column>
      <Column gap="sm">{children}</Column>
    </HeroCard>
  );
}
