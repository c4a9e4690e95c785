// A terrain is `{getPointAt, climbs, isLevel, isKnown}`. A point is `{gainM, lossM, elevationM, effortShare}`.
import {clampNumber, computeEffortKm} from '../core/index.js';
import {buildElevationProfile, sumGainAndLoss} from '../course/elevationProfile.js';
import {createRaceProfile, listMainClimbs} from '../course/index.js';

const MAX_LEVEL_SLOPE = 0.005;
const MIN_SLOPE = 0.05;

/** On a level course the elevation data is mostly noise, so its effort is spread evenly. */
const isLevelCourse = race =>
  Math.max(race.elevGainM, race.elevLossM) < MAX_LEVEL_SLOPE * race.distanceM;

/** The terrain of `course`. Without one, the race's totals are spread evenly. */
export function createCourseTerrain(race, course) {
  const isLevel = isLevelCourse(race);
  const profile = createRaceProfile(race, isLevel ? null : course);
  return {
    isLevel,
    isKnown: isLevel || profile.hasCourse,
    climbs: profile.hasCourse ? listMainClimbs(course, profile) : [],
    getPointAt: profile.getPointAt,
  };
}

/** The terrain of the recorded elevations. What the race has beyond them is spread evenly over the rest. */
export function createRecordedTerrain(race, {samples, recordedFromM: fromM, recordedToM: toM}) {
  if (isLevelCourse(race) || samples[0].elevationM === null) return createCourseTerrain(race, null);
  const recordedSamples = samples.filter(({distanceM}) => distanceM >= fromM && distanceM <= toM);
  const profile = buildElevationProfile({
    distancesM: recordedSamples.map(sample => sample.distanceM - fromM),
    elevationsM: recordedSamples.map(sample => sample.elevationM),
    segmentStarts: [0],
  });
  const lengthM = toM - fromM;
  const missingM = race.distanceM - lengthM;
  const measured = missingM > 0 ? sumGainAndLoss(profile) : race;
  const course = {
    distanceM: lengthM,
    profile,
    distancesM: [0, lengthM],
    lats: [0, 0],
    lons: [0, 0],
  };
  const recorded = createRaceProfile(
    {
      distanceM: lengthM,
      elevGainM: Math.min(measured.elevGainM, race.elevGainM),
      elevLossM: Math.min(measured.elevLossM, race.elevLossM),
    },
    course,
  );
  return {
    isLevel: false,
    isKnown: true,
    climbs: listMainClimbs(course, recorded).map(climb => ({
      ...climb,
      fromM: climb.fromM + fromM,
      toM: climb.toM + fromM,
    })),
    getPointAt(distanceM) {
      const point = recorded.getPointAt(distanceM - fromM);
      const share = missingM > 0 ? (distanceM - point.distanceM) / missingM : 0;
      const gainM = point.gainM + share * (race.elevGainM - recorded.elevGainM);
      const lossM = point.lossM + share * (race.elevLossM - recorded.elevLossM);
      return {
        gainM,
        lossM,
        elevationM: clampNumber(distanceM, fromM, toM) === distanceM ? point.elevationM : null,
        effortShare:
          computeEffortKm({distanceM, elevGainM: gainM, elevLossM: lossM}) / computeEffortKm(race),
      };
    },
  };
}

function classifySlope(slope) {
  if (slope >= MIN_SLOPE) return 'climb';
  return slope <= -MIN_SLOPE ? 'descent' : 'flat';
}

/** One segment, without times, up to each of the ascending `distancesM`. */
export function createSegments(terrain, distancesM) {
  let from = terrain.getPointAt(0);
  return distancesM.map((toM, index) => {
    const to = terrain.getPointAt(toM);
    const distanceM = toM - (distancesM[index - 1] ?? 0);
    const [elevGainM, elevLossM] = [to.gainM - from.gainM, to.lossM - from.lossM];
    from = to;
    return {
      toM,
      distanceM,
      riseM: elevGainM - elevLossM,
      elevationM: to.elevationM,
      effortShare: to.effortShare,
      effortKm: computeEffortKm({distanceM, elevGainM, elevLossM}),
      terrain: terrain.isKnown ? classifySlope((elevGainM - elevLossM) / distanceM) : 'unknown',
      durationsS: {moving: 0, stop: 0, gap: 0},
      shares: {moving: 0, stop: 0, gap: 0},
      elapsedS: 0,
    };
  });
}
