import {RACE_LIMITS} from '@ridgepace/shared';
import {useLayoutEffect} from 'react';
import {createQuantitySchema, formatQuantityInput} from '../../components/index.js';

// Each of the two fields is rounded on its own.
const ROUNDING_TOLERANCE_M = 1;

/**
 * Noise inflates a file's gain and loss alike, while the height between start and finish is right. So the
 * loss follows a corrected gain, until the runner types a loss that does not fit it.
 */
export function useLossFollowsGain({course, units, getValues, setValue, subscribe}) {
  // A passive effect could run after the first edit, and take it for the initial value.
  useLayoutEffect(() => {
    if (!course) return undefined;
    // A noisy file's totals can exceed the form's own limits.
    const schema = createQuantitySchema({
      quantity: 'elevation',
      minimum: 0,
      maximum: RACE_LIMITS.maxDistanceM,
      units,
    });
    const readMetres = name => schema.safeParse(getValues(name)).data;
    const deriveLossM = () =>
      Math.max(0, readMetres('elevGainM') - course.elevGainM + course.elevLossM);
    const isLossDerived = () =>
      Math.abs(readMetres('elevLossM') - deriveLossM()) <= ROUNDING_TOLERANCE_M;
    let isFollowing = isLossDerived();
    let previous = getValues(['elevGainM', 'elevLossM']);

    function handleChange() {
      const [gainText, lossText] = getValues(['elevGainM', 'elevLossM']);
      const [previousGainText, previousLossText] = previous;
      previous = [gainText, lossText];
      if (lossText !== previousLossText) isFollowing = isLossDerived();
      else if (gainText !== previousGainText && isFollowing && deriveLossM() >= 0) {
        setValue('elevLossM', formatQuantityInput(deriveLossM(), 'elevation', units), {
          shouldDirty: true,
        });
      }
    }
    return subscribe({formState: {values: true}, callback: handleChange});
  }, [course, units, getValues, setValue, subscribe]);
}
