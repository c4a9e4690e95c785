import {useWindowDimensions} from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 700;

/** Whether full-size artwork and figures would push a screen's main content out of view. */
export function useIsShortWindow() {
  const {height, fontScale} = useWindowDimensions();
  return height / fontScale < MIN_TALL_WINDOW_HEIGHT;
}
