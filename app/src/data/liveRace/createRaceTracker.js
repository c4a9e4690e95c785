import {
  INITIAL_RACE_PROGRESS,
  advanceRaceProgress,
  computeRaceOutlook,
  createCourseMatcher,
} from '@ridgepace/shared';
import {createUnitFormatters} from '../../i18n/formatters.js';
import {i18n} from '../../i18n/index.js';
import {getProfile} from '../profile/getProfile.js';

const OFF_COURSE_ID = 'recording:offCourse';
// Bounds the time for which a corrected start blocks the screen.
const MAX_REPLAYED_POINT_COUNT = 4000;

export const createRaceDetails = (raceId, startDistanceM = 0) => ({
  raceId,
  startDistanceM,
  progress: INITIAL_RACE_PROGRESS,
  isOffCourse: false,
});

export const getRaceScreenTarget = ({details}) => ({route: 'LiveRace', raceId: details.raceId});

/** Turns recorded points into race progress, off-course alerts and shared positions. */
export function createRaceTracker({database, services, sharing}) {
  const {haptics, notificationScheduler} = services;
  let matcher = null;
  let matcherKey = null;

  function locatePoint({id, details}, {race, course, profile}, point) {
    if (!course) return {progressM: point.distanceM - details.startDistanceM, isOffCourse: false};
    const courseId = race.course.id;
    if (matcherKey !== `${id}/${courseId}` || !details.matcherState) {
      matcherKey = `${id}/${courseId}`;
      matcher = createCourseMatcher(course, details.courseId === courseId && details.matcherState);
    }
    const {progressM, isOffCourse} = matcher.matchPosition(point);
    return {
      progressM: progressM * profile.distanceScale,
      isOffCourse: isOffCourse && !details.progress.finishArrival,
      courseId,
      matcherState: matcher.getState(),
    };
  }

  // The screen shows the same state, so a failed notification needs no handling.
  const cancelAlert = () =>
    notificationScheduler.cancelNotifications([OFF_COURSE_ID]).catch(() => {});

  function showAlert(recording, progressM) {
    const {formatDistance} = createUnitFormatters(getProfile(database).units);
    haptics.playCue('warning');
    notificationScheduler
      .showNotification({
        id: OFF_COURSE_ID,
        title: i18n.t('live.offCourse.title'),
        body: i18n.t('live.offCourse.alert', {progress: formatDistance(progressM)}),
        data: getRaceScreenTarget(recording),
        channel: 'alerts',
      })
      .catch(() => {});
  }

  function publishPoint({lat, lon, timeMs}, {plan, startMs, progress}) {
    function computeTiming() {
      const timesMs = computeRaceOutlook({plan, startMs, progress}).stops.map(stop => stop.timeMs);
      return {startMs, projectedFinishMs: timesMs.at(-1), checkpointTimesMs: timesMs.slice(0, -1)};
    }
    sharing.publishPosition({lat, lon, timeMs, progressM: progress.progressM, computeTiming});
  }

  function advanceDetails(recording, plan, point) {
    const {details, startMs} = recording;
    if (point.timeMs <= startMs) return {...details, startDistanceM: point.distanceM};
    const {progressM, ...match} = locatePoint(recording, plan, point);
    const progress = advanceRaceProgress(details.progress, {...plan, startMs, point, progressM});
    return {...details, ...match, progress};
  }

  return {
    cancelAlert,
    /** Returns the recording's new `details`. */
    trackPoint(recording, plan, point) {
      const details = advanceDetails(recording, plan, point);
      const {progress, isOffCourse} = details;
      const wasOffCourse = recording.details.isOffCourse;
      if (isOffCourse && !wasOffCourse && progress.progressM > 0)
        showAlert(recording, progress.progressM);
      if (wasOffCourse && !isOffCourse) cancelAlert();
      publishPoint(point, {plan, startMs: recording.startMs, progress});
      return details;
    },

    /** Computes `details` again from the recorded `points`, without alerting or publishing. */
    replayPoints(recording, plan, points) {
      const firstIndex = points.findLastIndex(point => point.timeMs <= recording.startMs) + 1;
      const stride = Math.ceil((points.length - firstIndex) / MAX_REPLAYED_POINT_COUNT);
      return points
        .filter((_, index) => index >= firstIndex && (points.length - 1 - index) % stride === 0)
        .reduce(
          (details, point) => advanceDetails({...recording, details}, plan, point),
          createRaceDetails(plan.race.id, points[firstIndex - 1]?.distanceM),
        );
    },
  };
}
