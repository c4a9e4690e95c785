import {getPosition} from 'suncalc';
import {HOUR_S, interpolateSeries} from '../core/index.js';
import {sampleSchedule} from './splits.js';

// Apparent altitude of the sun's centre at sunset. Under trees and in valleys twilight is too dark to run in.
const SUNSET_ALTITUDE_DEGREES = -0.35;
const SAMPLE_INTERVAL_S = HOUR_S;
const BISECTION_TOLERANCE_S = 20;

function findTransitionS(isDarkAt, fromS, toS) {
  const wasDark = isDarkAt(fromS);
  let [lowS, highS] = [fromS, toS];
  while (highS - lowS > BISECTION_TOLERANCE_S) {
    const middleS = (lowS + highS) / 2;
    if (isDarkAt(middleS) === wasDark) lowS = middleS;
    else highS = middleS;
  }
  return Math.round((lowS + highS) / 2);
}

/**
 * Periods from sunset to sunrise at the runner's scheduled position, clipped to 0..`untilS`, as
 * `{fromS, toS, fromM, toM}`. The race must have a location.
 */
export function findDarkPeriods({profile, schedule, startMs, untilS}) {
  const {distancesM, elapsedTimesS} = sampleSchedule(profile, schedule);
  const getDistanceM = elapsedS => interpolateSeries(elapsedTimesS, distancesM, elapsedS);

  function isDarkAt(elapsedS) {
    const {lat, lon} = profile.getPointAt(getDistanceM(elapsedS));
    const {altitude} = getPosition(new Date(startMs + elapsedS * 1000), lat, lon);
    return altitude < SUNSET_ALTITUDE_DEGREES;
  }

  const periods = [];
  const addPeriod = (fromS, toS) =>
    periods.push({fromS, toS, fromM: getDistanceM(fromS), toM: getDistanceM(toS)});
  let darkSinceS = isDarkAt(0) ? 0 : null;
  for (let fromS = 0; fromS < untilS; fromS += SAMPLE_INTERVAL_S) {
    const toS = Math.min(untilS, fromS + SAMPLE_INTERVAL_S);
    const isDark = isDarkAt(toS);
    if (isDark === (darkSinceS !== null)) continue;
    const transitionS = findTransitionS(isDarkAt, fromS, toS);
    if (!isDark) addPeriod(darkSinceS, transitionS);
    darkSinceS = isDark ? transitionS : null;
  }
  if (darkSinceS !== null) addPeriod(darkSinceS, untilS);
  return periods;
}
