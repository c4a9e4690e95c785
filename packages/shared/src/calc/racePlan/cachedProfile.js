import {memoizeByIdentity} from '../core/index.js';
import {listKilometrePoints} from './splits.js';

/**
 * `profile` with its points kept from one edit of a plan to the next, at the whole kilometres and at each
 * distance that is passed to `cachePointAt`.
 */
export const getCachedProfile = memoizeByIdentity(profile => {
  const points = new Map(listKilometrePoints(profile).map(point => [point.distanceM, point]));
  return {
    ...profile,
    getEffortShare: distanceM =>
      points.get(distanceM)?.effortShare ?? profile.getEffortShare(distanceM),
    cachePointAt(distanceM) {
      if (!points.has(distanceM)) points.set(distanceM, profile.getPointAt(distanceM));
      return points.get(distanceM);
    },
  };
});
