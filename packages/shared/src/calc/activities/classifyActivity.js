import {classifyTerrain, computeEffortKm} from '../core/index.js';

// GPX has no vocabulary for <type>. These cover the exports of the common watches and services;
// the numbers are the activity codes in Strava's older exports.
const RUN_TYPE_PATTERN = /run|jog|^9$/i;
const HIKE_TYPE_PATTERN = /hik|trekking|mountaineering|^4$/i;
const OTHER_SPORT_PATTERN =
  /cycl|bik|ride|riding|mtb|walk|swim|ski|snow|skat|row|kayak|canoe|paddl|sail|surf|golf|driv|motor|^([1-35-8]|1\d)$/i;
const INDOOR_TYPE_PATTERN = /treadmill|virtual|indoor/i;

const MAX_RUNNING_SPEED_M_PER_S = 6;
const MAX_RUNNING_S_PER_EFFORT_KM = 660;

/** The kind of a run whose source does not tell road from trail. */
export function classifyRunKind(totals) {
  return classifyTerrain(totals) === 'mountain' ? 'trail' : 'run';
}

function classifyRecordingKind(type, totals) {
  if (RUN_TYPE_PATTERN.test(type)) return /trail/i.test(type) ? 'trail' : classifyRunKind(totals);
  if (OTHER_SPORT_PATTERN.test(type)) return null;
  if (HIKE_TYPE_PATTERN.test(type)) return 'hike';
  if (totals.distanceM > MAX_RUNNING_SPEED_M_PER_S * totals.movingTimeS) return null;
  const isRunningPace = totals.movingTimeS <= MAX_RUNNING_S_PER_EFFORT_KM * computeEffortKm(totals);
  return isRunningPace ? classifyRunKind(totals) : 'hike';
}

/** `{kind, isIndoor}` from a GPX `type`, or from the pace if it is unknown; null for another sport. */
export function classifyRecording(type, totals) {
  const kind = classifyRecordingKind(type ?? '', totals);
  return kind && {kind, isIndoor: INDOOR_TYPE_PATTERN.test(type ?? '')};
}
