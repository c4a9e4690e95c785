import {View} from 'react-native';
import {ContourLines} from '../charts/ContourLines.jsx';

const STYLE = {position: 'absolute', top: 0, width: '100%', aspectRatio: 2};

/** Contour lines behind the top of a HeroCard. They take no space in the layout. */
export function ContourBackdrop() {
  return (
    <View aria-hidden style={STYLE}>
      <ContourLines />
    </View>
  );
}
