import {createNotificationScheduler} from '../../app/src/device/createNotificationScheduler.js';

const STATE_KEY = 'notifications';
const PENDING_LIMITS = {android: 50, ios: 64};
const AUTHORIZATION_STATUSES = {undetermined: -1, denied: 0, granted: 1};
const NOTIFEE_ENUMS = {
  AlarmType: {SET_AND_ALLOW_WHILE_IDLE: 1},
  AndroidImportance: {DEFAULT: 3, HIGH: 4},
  AuthorizationStatus: {NOT_DETERMINED: -1, DENIED: 0},
  EventType: {PRESS: 1},
  TriggerType: {TIMESTAMP: 0},
};
const INITIAL_STATE = {permission: 'undetermined', pending: [], shown: []};

const omitIds = (entries, ids) => entries.filter(entry => !ids.includes(entry.notification.id));

/**
 * The real adapter over a fake Notifee. A permission request is granted unless `setPermission('denied')`
 * was called. A pending notification is shown once `clock` passes its time.
 */
export function createFakeNotificationScheduler({clock, deviceState, logger, platform}) {
  // Android deletes a cancelled trigger's row after resolving, and with it a row inserted meanwhile.
  const deletingIds = new Set();
  let requestError = null;
  let emitEvent;

  function readState() {
    const state = {...INITIAL_STATE, ...deviceState.get(STATE_KEY)};
    const dueEntries = state.pending.filter(entry => entry.trigger.timestamp <= clock.getNowMs());
    const dueIds = dueEntries.map(entry => entry.notification.id);
    return {
      ...state,
      pending: omitIds(state.pending, dueIds),
      shown: [
        ...omitIds(state.shown, dueIds),
        ...(state.permission === 'granted' ? dueEntries : []),
      ],
    };
  }

  function updateState(getChanges) {
    const state = readState();
    deviceState.set(STATE_KEY, {...state, ...getChanges(state)});
  }

  const notifee = {
    onForegroundEvent: observer => void (emitEvent = observer),
    onBackgroundEvent() {},
    getInitialNotification: async () => null,
    createChannel: async channel => channel.id,
    async getNotificationSettings() {
      const status = AUTHORIZATION_STATUSES[readState().permission];
      return {authorizationStatus: platform === 'android' ? Math.max(0, status) : status};
    },
    async requestPermission() {
      if (requestError) throw requestError;
      updateState(({permission}) => ({permission: permission === 'denied' ? 'denied' : 'granted'}));
      return notifee.getNotificationSettings();
    },
    async createTriggerNotification(notification, trigger) {
      if (trigger.timestamp <= clock.getNowMs()) {
        throw new Error(`trigger.timestamp ${trigger.timestamp} is not in the future.`);
      }
      if (deletingIds.has(notification.id)) return;
      updateState(state => {
        const pending = [...omitIds(state.pending, [notification.id]), {notification, trigger}];
        if (pending.length > PENDING_LIMITS[platform]) {
          throw new Error(`More than ${PENDING_LIMITS[platform]} triggers are pending.`);
        }
        return {pending};
      });
    },
    displayNotification: async notification =>
      updateState(({permission, shown}) => ({
        shown:
          permission === 'granted' ? [...omitIds(shown, [notification.id]), {notification}] : shown,
      })),
    async cancelAllNotifications(ids) {
      updateState(({pending, shown}) => ({
        pending: omitIds(pending, ids),
        shown: omitIds(shown, ids),
      }));
      if (platform !== 'android') return;
      ids.forEach(id => deletingIds.add(id));
      setTimeout(() => ids.forEach(id => deletingIds.delete(id)));
    },
    cancelDisplayedNotifications: async ids =>
      updateState(({shown}) => ({shown: omitIds(shown, ids)})),
    async getTriggerNotificationIds() {
      const ids = [...readState().pending.map(entry => entry.notification.id), ...deletingIds];
      deletingIds.clear();
      return ids;
    },
    getTriggerNotifications: async () => readState().pending,
    getDisplayedNotifications: async () => readState().shown,
  };

  return {
    ...createNotificationScheduler({
      notifeeModule: {default: notifee, ...NOTIFEE_ENUMS},
      platform,
      logger,
    }),
    /** Android can end a process that an alarm has started before Notifee shows the notification. */
    dropAlarms: () =>
      updateState(({pending}) => ({pending: pending.filter(({trigger}) => !trigger.alarmManager)})),
    setRequestError: error => void (requestError = error),
    setPermission: permission => updateState(() => ({permission})),
    /** Presses the notification `id`, whether it is shown or still pending. */
    pressNotification(id) {
      const {pending, shown} = readState();
      const entry = [...shown, ...pending].find(({notification}) => notification.id === id);
      if (!entry) throw new Error(`Notification "${id}" is neither shown nor pending.`);
      updateState(() => ({shown: omitIds(shown, [id])}));
      return emitEvent({
        type: NOTIFEE_ENUMS.EventType.PRESS,
        detail: {notification: entry.notification},
      });
    },
  };
}
