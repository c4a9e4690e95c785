import {classifyRunKind} from '../../activities/classifyActivity.js';
import {classifySportLabel} from '../../activityLists/sportLabels.js';
import {computeEffortKm, sumBy} from '../../core/index.js';

// The activity codes of Strava's older exports.
const SPORTS_BY_CODE = {4: 'hike', 9: 'run'};
const CODE_PATTERN = /^([1-9]|1\d)$/;
const UNSPECIFIC_PATTERN = /^(training|workout|auto(matic)?|course)$/i;

const MAX_RUNNING_SPEED_M_PER_S = 6;
// A marathon in 2:21.
const MAX_LONG_RUN_SPEED_M_PER_S = 5;
const LONG_RUN_M = 25_000;
const MAX_RUNNING_S_PER_EFFORT_KM = 660;
const MIN_CYCLING_SPEED_M_PER_S = 4;
const MIN_RUN_BESIDE_RIDE_S = 1200;
const MAX_FRAGMENT_M = 5000;
// To the start and home again. A cyclist is too fast for a runner on every descent.
const MAX_VEHICLE_PART_COUNT = 2;

/** `{sport, isIndoor}` as for a list. GPX has no vocabulary for <type>, so apps write it in any language. */
function parseSportName(name) {
  if (CODE_PATTERN.test(name)) return {sport: SPORTS_BY_CODE[name] ?? 'other', isIndoor: false};
  return classifySportLabel(name && !UNSPECIFIC_PATTERN.test(name) ? name : '');
}

/** 'run', 'hike' or 'other' for a file's name of a sport, or null if it says nothing. */
export function classifySport(name) {
  const {sport} = parseSportName(name);
  return sport === 'trail' ? 'run' : sport;
}

const isVehicle = part => part.reason === 'vehicle';

/** Whether only short stretches lie between the vehicle parts of `track`, like a cyclist's climbs. */
function isFragmented({omittedParts, distancesM}) {
  const vehicleParts = omittedParts.filter(isVehicle);
  const endsM = [...vehicleParts, {}].map(({index}) => distancesM[index] ?? distancesM.at(-1));
  return endsM.every((endM, index) => endM - (endsM[index - 1] ?? 0) < MAX_FRAGMENT_M);
}

/** Without its fast parts a ride would pass for a very good run, so it is skipped as a whole. */
function isRide({fields, track}, isSportKnown) {
  const speedMPerS = fields.distanceM / fields.movingTimeS;
  const vehicleS = sumBy(fields.omittedParts.filter(isVehicle), part => part.durationS);
  const hasManyParts = track?.omittedParts.filter(isVehicle).length > MAX_VEHICLE_PART_COUNT;
  const isRestFast = speedMPerS > MIN_CYCLING_SPEED_M_PER_S && 2 * vehicleS > fields.movingTimeS;
  if (isSportKnown)
    return hasManyParts && (isRestFast || (vehicleS > fields.movingTimeS && isFragmented(track)));
  const maxSpeedMPerS =
    fields.distanceM > LONG_RUN_M ? MAX_LONG_RUN_SPEED_M_PER_S : MAX_RUNNING_SPEED_M_PER_S;
  const isRestBrief = fields.movingTimeS < Math.min(vehicleS, MIN_RUN_BESIDE_RIDE_S);
  return speedMPerS > maxSpeedMPerS || hasManyParts || isRestFast || isRestBrief;
}

/** `{kind, isKindGuessed}` from the file's `sport`, or else from the pace; null for another sport. */
export function classifyRecording(sport, activity) {
  const {fields} = activity;
  const sportClass = parseSportName(sport).sport;
  if (sportClass === 'other' || isRide(activity, sportClass !== null)) return null;
  if (['hike', 'trail'].includes(sportClass)) return {kind: sportClass, isKindGuessed: false};
  const isRun =
    sportClass === 'run' ||
    fields.movingTimeS <= MAX_RUNNING_S_PER_EFFORT_KM * computeEffortKm(fields);
  return {kind: isRun ? classifyRunKind(fields) : 'hike', isKindGuessed: true};
}

/** TCX cannot name a treadmill, but a recording without any position was made on one. */
export const isIndoorRecording = (sport, track) =>
  parseSportName(sport).isIndoor || (track !== null && track.lats === null);
