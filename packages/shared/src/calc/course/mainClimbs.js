import {clampNumber} from '../core/index.js';
import {findTurningIndexes, getLevelledElevations} from './elevationProfile.js';

const MIN_SLOPE = 0.02;
const MIN_GAIN_M = 30;
const MIN_SHARE_OF_LARGEST = 0.2;
const MAX_CLIMB_COUNT = 10;

/**
 * The largest climbs in course order, each `{fromM, toM, gainM, gradePct, topElevationM}`. Distances
 * are those of `raceProfile`; `gainM` is the height from foot to top.
 */
export function listMainClimbs(course, raceProfile) {
  const {stepM, elevationsM} = course.profile;
  const {minElevationM, maxElevationM, distanceScale} = raceProfile;
  const levelledM = getLevelledElevations(course.profile);
  // Tilted by the minimum slope, a valley floor or plateau descends, so it is no part of a climb.
  const tiltedM = levelledM.map((elevationM, index) => elevationM - MIN_SLOPE * stepM * index);
  const maxDipM = clampNumber((maxElevationM - minElevationM) / 10, 10, 100);
  const turningIndexes = findTurningIndexes(tiltedM, maxDipM);

  const climbs = turningIndexes
    .slice(1)
    .map((topIndex, turnIndex) => {
      const footIndex = turningIndexes[turnIndex];
      const gainM = levelledM[topIndex] - levelledM[footIndex];
      return {
        fromM: footIndex * stepM * distanceScale,
        toM: topIndex * stepM * distanceScale,
        gainM,
        gradePct: (100 * gainM) / ((topIndex - footIndex) * stepM),
        topElevationM: elevationsM[topIndex],
      };
    })
    .filter(climb => climb.gradePct > 100 * MIN_SLOPE && climb.gainM >= MIN_GAIN_M)
    .sort((left, right) => right.gainM - left.gainM);
  return climbs
    .slice(0, MAX_CLIMB_COUNT)
    .filter(climb => climb.gainM >= MIN_SHARE_OF_LARGEST * climbs[0].gainM)
    .sort((left, right) => left.fromM - right.fromM);
}
