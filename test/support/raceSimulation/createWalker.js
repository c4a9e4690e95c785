// A body that moves in steps of 5 s, and the fixes of the phone that it carries. It uses no product code.
export const STEP_S = 5;
const METRES_PER_DEGREE = 111_195;

/** Returns `locateDistance(distanceM)`: metres east, north and up. Beyond its ends the line continues straight. */
function createLine({lats, lons, distancesM, distanceM: lengthM, profile}, metresPerDegreeLon) {
  function interpolatePoint(distanceM) {
    let [low, high] = [0, distancesM.length - 1];
    while (high - low > 1) {
      const middle = (low + high) >> 1;
      if (distancesM[middle] <= distanceM) low = middle;
      else high = middle;
    }
    const share = (distanceM - distancesM[low]) / (distancesM[high] - distancesM[low] || 1);
    const sample = Math.min(profile.elevationsM.length - 1, distanceM / profile.stepM);
    const [belowM, aboveM] = [Math.floor, Math.ceil].map(
      round => profile.elevationsM[round(sample)],
    );
    return {
      x: (lons[low] + share * (lons[high] - lons[low])) * metresPerDegreeLon,
      y: (lats[low] + share * (lats[high] - lats[low])) * METRES_PER_DEGREE,
      z: belowM + (sample % 1) * (aboveM - belowM),
    };
  }
  return function locateDistance(distanceM) {
    const endM = Math.min(lengthM, Math.max(0, distanceM));
    const end = interpolatePoint(endM);
    if (endM === distanceM) return end;
    const inner = interpolatePoint(endM === 0 ? 20 : lengthM - 20);
    const scale = Math.abs(distanceM - endM) / Math.hypot(end.x - inner.x, end.y - inner.y);
    return {x: end.x + (end.x - inner.x) * scale, y: end.y + (end.y - inner.y) * scale, z: end.z};
  };
}

/** `fixes[n]` is taken at `(n + 1) × STEP_S`. The GPS error drifts over a minute, with rare outliers. */
export function createWalker(course, {random, noiseM = 0, fromM = 0}) {
  const metresPerDegreeLon = METRES_PER_DEGREE * Math.cos((course.lats[0] * Math.PI) / 180);
  const locateDistance = createLine(course, metresPerDegreeLon);
  const drawNormal = () => 2 * (random() + random() + random() - 1.5);
  const correlation = Math.exp(-STEP_S / 60);
  const errorsM = [0, 0, 0];
  const walker = {fixes: [], point: locateDistance(fromM), courseM: fromM, locateDistance};

  function stepTo(point) {
    errorsM.forEach((errorM, axis) => {
      errorsM[axis] =
        errorM * correlation + noiseM * Math.sqrt(1 - correlation ** 2) * drawNormal();
    });
    const outlierM = noiseM > 0 && random() < 0.0005 ? 2000 * random() : 0;
    walker.point = point;
    walker.fixes.push({
      lat: (point.y + errorsM[0] + outlierM) / METRES_PER_DEGREE,
      lon: (point.x + errorsM[1]) / metresPerDegreeLon,
      elevationM: point.z + errorsM[2],
      accuracyM: 5 + noiseM,
    });
  }

  return Object.assign(walker, {
    getTimeS: () => walker.fixes.length * STEP_S,

    standFor(durationS) {
      for (let timeS = 0; timeS < durationS; timeS += STEP_S) stepTo(walker.point);
    },

    /** Follows the course in either direction. `speed` is in m/s, or a function of the grade that gives it. */
    followCourse(toM, speed) {
      const direction = Math.sign(toM - walker.courseM);
      while (walker.courseM !== toM) {
        const grade = (locateDistance(walker.courseM + 50 * direction).z - walker.point.z) / 50;
        const stepM = STEP_S * (typeof speed === 'function' ? speed(grade) : speed);
        walker.courseM =
          stepM < Math.abs(toM - walker.courseM) ? walker.courseM + direction * stepM : toM;
        stepTo(locateDistance(walker.courseM));
      }
    },

    moveStraightTo(to, speedMPerS) {
      const from = walker.point;
      const stepCount = Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / speedMPerS / STEP_S);
      for (let step = 1; step <= stepCount; step++) {
        const [x, y, z] = ['x', 'y', 'z'].map(
          axis => from[axis] + ((to[axis] - from[axis]) * step) / stepCount,
        );
        stepTo({x, y, z});
      }
    },

    /** The point `distanceM` away, at `turnRadians` to the left of the course's direction. */
    locateAside(distanceM, turnRadians) {
      const [behind, ahead] = [-30, 30].map(offsetM => locateDistance(walker.courseM + offsetM));
      const bearing = Math.atan2(ahead.y - behind.y, ahead.x - behind.x) + turnRadians;
      const {x, y, z} = walker.point;
      return {x: x + distanceM * Math.cos(bearing), y: y + distanceM * Math.sin(bearing), z};
    },
  });
}
