import {useWindowDimensions} from 'react-native';

/** The largest typography token at which three metrics fit side by side. */
export const useMetricVariant = (minTitleWidth = 360) =>
  useWindowDimensions().width < minTitleWidth ? 'heading' : 'title';
