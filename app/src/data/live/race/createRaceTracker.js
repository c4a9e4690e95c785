import {computeRaceOutlook} from '@ridgepace/shared';
import {createUnitFormatters} from '../../../i18n/formatters.js';
import {i18n} from '../../../i18n/index.js';
import {getProfile} from '../../profile/getProfile.js';

const OFF_COURSE_ID = 'recording:offCourse';

export const getRaceScreenTarget = ({details}) => ({route: 'LiveRace', raceId: details.raceId});

/** Turns the race progress from `locator` into off-course alerts and shared positions. */
export function createRaceTracker({database, services, sharing}, locator) {
  const {haptics, logger, notificationScheduler} = services;

  // The screen shows the same state, so a failed notification needs no handling.
  const cancelAlert = () =>
    notificationScheduler
      .cancelNotifications([OFF_COURSE_ID])
      .catch(logger.createErrorHandler('liveRace:cancelAlert'));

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
      .catch(logger.createErrorHandler('liveRace:showAlert'));
  }

  /** Alerts and publishes for the new `details` of `recording` at a point, and returns them. */
  function reportDetails(recording, plan, details, {lat, lon, timeMs, isCorrection}) {
    const {startMs} = recording;
    const {progress, isOffCourse} = details;
    const {progressM, visits} = progress;
    const wasOffCourse = recording.details.isOffCourse;
    if (isOffCourse && !wasOffCourse && progressM > 0) showAlert(recording, progressM);
    if (wasOffCourse && !isOffCourse) cancelAlert();

    function computeTiming() {
      const timesMs = computeRaceOutlook({plan, startMs, progress}).stops.map(stop => stop.timeMs);
      return {startMs, projectedFinishMs: timesMs.at(-1), checkpointTimesMs: timesMs.slice(0, -1)};
    }
    sharing.publishPosition({lat, lon, timeMs, progressM, visits, isCorrection, computeTiming});
    return details;
  }

  // `trackPoint` and `trackCorrection` return the recording's new `details`.
  return {
    cancelAlert,
    trackPoint: (recording, plan, point) =>
      reportDetails(recording, plan, locator.advanceDetails(recording, plan, point), point),
    trackCorrection(recording, plan, correction) {
      const details = locator.addCorrection(recording, plan, correction);
      return reportDetails(recording, plan, details, {...recording.lastFix, isCorrection: true});
    },
  };
}
