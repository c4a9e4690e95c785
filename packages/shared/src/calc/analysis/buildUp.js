import {assessRaceTraining} from '../training/index.js';

export const BUILD_UP_DAY_COUNT = 98;

const MIN_ACTIVITY_COUNT = 3;
// A long run that misses its minimum by a few hundred metres does not explain a race.
const SHORTFALL_ALLOWANCE = 1.05;

/** `assessRaceTraining` as `{isKnown, isShort, figures}`. With hardly any history nothing counts as short. */
export function assessBuildUp(race, activities) {
  const training = assessRaceTraining({race, activities});
  const figures = training.figures.map(figure => ({
    ...figure,
    isShort: figure.value * SHORTFALL_ALLOWANCE < figure.minimum,
  }));
  const isKnown =
    training.activityCount >= MIN_ACTIVITY_COUNT && figures.some(({value}) => value > 0);
  return {isKnown, isShort: isKnown && figures.some(figure => figure.isShort), figures};
}
