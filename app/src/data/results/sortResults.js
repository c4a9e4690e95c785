import {getRaceStartMs} from '@ridgepace/shared';

export const sortResultsNewestFirst = results =>
  [...results].sort((left, right) => getRaceStartMs(right.race) - getRaceStartMs(left.race));
