import {useWindowDimensions} from 'react-native';

const MIN_WIDTH_FOR_TITLES = 360;

/** The largest typography token at which three metrics fit side by side. */
export const useMetricVariant = () =>
  useWindowDimensions().width < MIN_WIDTH_FOR_TITLES ? 'heading' : 'title';
