import {useEffect, useState} from 'react';
import Animated from 'react-native-reanimated';
import {LoadingState} from '../components/index.js';

// The animation runs off the JavaScript thread. Its delay keeps the spinner from flashing on a fast render.
const SPINNER_STYLE = {
  flex: 1,
  justifyContent: 'center',
  animationName: {from: {opacity: 0}, to: {opacity: 1}},
  animationDelay: 100,
  animationDuration: 100,
  animationFillMode: 'backwards',
};

/** Mounts `children` one frame late, so that the transition and a spinner run during their first render. */
export function DeferredScreen({children}) {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => {
    const requestId = requestAnimationFrame(() => setIsMounted(true));
    return () => cancelAnimationFrame(requestId);
  }, []);
  if (isMounted) return children;
  return (
    <Animated.View style={SPINNER_STYLE}>
      <LoadingState />
    </Animated.View>
  );
}
