import {getPosition} from 'suncalc';
import {HOUR_S, findFloorIndex, interpolateSeries} from '../core/index.js';
import {listKilometrePoints, sampleSchedule} from './splits.js';

// Apparent altitude of the sun's centre at sunset. Under trees and in valleys twilight is too dark to run in.
const SUNSET_ALTITUDE_DEGREES = -0.35;
const MAX_SUN_DEGREES_PER_HOUR = 15;

const isDark = sample => sample.height < 0;

/** The time between two samples, `{elapsedS, height}`, at which `height` is 0, by the secant method. */
function findTransitionS(sampleSun, before, after) {
  const interpolateS = (from, to) =>
    from.elapsedS + ((to.elapsedS - from.elapsedS) * from.height) / (from.height - to.height);
  const middle = sampleSun(interpolateS(before, after));
  return Math.round(interpolateS(middle, isDark(middle) === isDark(before) ? after : before));
}

/**
 * Periods from sunset to sunrise at the runner's scheduled position, clipped to 0..`untilS`, as
 * `{fromS, toS, fromM, toM}`. The race must have a location.
 */
export function findDarkPeriods({profile, schedule, startMs, untilS}) {
  const {distancesM, elapsedTimesS} = sampleSchedule(profile, schedule);
  const points = listKilometrePoints(profile);
  const getDistanceM = elapsedS => interpolateSeries(elapsedTimesS, distancesM, elapsedS);

  /** `height` is in degrees above the altitude of sunset. */
  function sampleSun(elapsedS) {
    const {lat, lon} = points[findFloorIndex(elapsedTimesS, elapsedS)];
    const {altitude} = getPosition(new Date(startMs + elapsedS * 1000), lat, lon);
    return {elapsedS, height: altitude - SUNSET_ALTITUDE_DEGREES};
  }

  const periods = [];
  const addPeriod = (fromS, toS) =>
    periods.push({fromS, toS, fromM: getDistanceM(fromS), toM: getDistanceM(toS)});
  let sample = sampleSun(0);
  let darkSinceS = isDark(sample) ? 0 : null;
  while (sample.elapsedS < untilS) {
    const previous = sample;
    const stepS = HOUR_S * Math.max(1, Math.abs(previous.height) / MAX_SUN_DEGREES_PER_HOUR);
    sample = sampleSun(Math.min(untilS, previous.elapsedS + stepS));
    if (isDark(sample) === isDark(previous)) continue;
    const transitionS = findTransitionS(sampleSun, previous, sample);
    if (!isDark(sample)) addPeriod(darkSinceS, transitionS);
    darkSinceS = isDark(sample) ? transitionS : null;
  }
  if (darkSinceS !== null) addPeriod(darkSinceS, untilS);
  return periods;
}
