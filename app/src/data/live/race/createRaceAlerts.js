import {createUnitFormatters} from '../../../i18n/formatters.js';
import {i18n} from '../../../i18n/index.js';
import {getProfile} from '../../profile/getProfile.js';

const OFF_COURSE_ID = 'recording:offCourse';
const SIGNED_OUT_ID = 'recording:signedOut';

export const getRaceScreenTarget = ({details}) => ({route: 'LiveRace', raceId: details.raceId});

/** The notifications of a live race. The screen shows the same states, so a failure is only logged. */
export function createRaceAlerts({database, recorder, services, session, sharing, sync}) {
  const {haptics, logger, notificationScheduler} = services;
  let subscriptions = [];

  const cancelAlerts = (ids = [OFF_COURSE_ID, SIGNED_OUT_ID]) =>
    notificationScheduler
      .cancelNotifications(ids)
      .catch(logger.createErrorHandler('liveRace:cancelAlert'));

  function showAlert(recording, content) {
    haptics.playCue('warning');
    notificationScheduler
      .showNotification({...content, data: getRaceScreenTarget(recording), channel: 'alerts'})
      .catch(logger.createErrorHandler('liveRace:showAlert'));
  }

  function handleSession({isRefused}, previous) {
    const recording = recorder.getRecording();
    if (recording?.kind !== 'race' || isRefused === previous.isRefused) return;
    if (!isRefused) return void cancelAlerts([SIGNED_OUT_ID]);
    showAlert(recording, {
      id: SIGNED_OUT_ID,
      title: i18n.t('live.signedOut.title'),
      body: i18n.t('live.signedOut.message'),
    });
  }

  /** The server ends a share with its sign-in. A request finds out now whether that was the cause. */
  function handleSharing({endedShare}, previous) {
    if (endedShare && !previous.endedShare) sync.syncNow();
  }

  return {
    cancelAlerts,

    handleDetails(recording, {progress: {progressM}, isOffCourse, guard}) {
      const wasOffCourse = recording.details.isOffCourse;
      if (wasOffCourse && !isOffCourse) cancelAlerts([OFF_COURSE_ID]);
      if (!isOffCourse || wasOffCourse || progressM === 0 || guard.hold?.reason === 'ride') return;
      const {formatDistance} = createUnitFormatters(getProfile(database).units);
      showAlert(recording, {
        id: OFF_COURSE_ID,
        title: i18n.t('live.offCourse.title'),
        body: i18n.t('live.offCourse.alert', {progress: formatDistance(progressM)}),
      });
    },

    start() {
      subscriptions = [
        session.store.subscribe(handleSession),
        sharing.store.subscribe(handleSharing),
      ];
      handleSession(session.store.getState(), {isRefused: false});
    },
    stop: () => subscriptions.forEach(unsubscribe => unsubscribe()),
  };
}
