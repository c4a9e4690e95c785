import escapeHtml from 'escape-html';
import {i18n} from '../i18n/index.js';

const MAX_CANCELLATION_POLL_COUNT = 20;

// The request travels as one string, because the native layers do not preserve nested values' types.
function readRequest(notification) {
  const text = notification?.data?.request;
  return text ? JSON.parse(text) : null;
}

/**
 * Local notifications. A request is `{id, title, body, data, channel}`, where `channel` is 'reminders'
 * or 'alerts'. A request with an existing `id` replaces that notification.
 */
export function createNotificationScheduler({notifeeModule, platform, logger}) {
  const {
    default: notifee,
    AlarmType,
    AndroidImportance,
    AuthorizationStatus,
    EventType,
    TriggerType,
  } = notifeeModule;
  // Android renders a notification's title and body as HTML.
  const formatText = text => (text && platform === 'android' ? escapeHtml(text) : text);
  const listeners = new Set();
  let undeliveredData = null;
  // iOS reports the press that launched the app as an ordinary event.
  let needsInitialNotification = platform === 'android';

  function deliverPress(notification) {
    const data = readRequest(notification)?.data;
    if (!data) return;
    if (listeners.size === 0) undeliveredData = data;
    for (const listener of listeners) listener(data);
  }

  async function handleEvent({type, detail}) {
    if (type === EventType.PRESS) deliverPress(detail.notification);
  }
  notifee.onForegroundEvent(handleEvent);
  // Notifee keeps a single background handler, so no other adapter may register one.
  notifee.onBackgroundEvent(handleEvent);

  function convertToPermission({authorizationStatus}) {
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
    return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
  }

  async function buildNotification(request) {
    const {id, title, body, channel = 'alerts'} = request;
    await notifee.createChannel({
      id: channel,
      name: i18n.t(`training.channels.${channel}`),
      importance: channel === 'alerts' ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
      sound: 'default',
    });
    return {
      id,
      title: formatText(title),
      body: formatText(body),
      data: {request: JSON.stringify(request)},
      android: {channelId: channel, smallIcon: 'ic_notification', pressAction: {id: 'default'}},
      ios: {sound: 'default', interruptionLevel: channel === 'alerts' ? 'timeSensitive' : 'active'},
    };
  }

  /** Android reports 'denied' before the first request too. */
  const getPermission = async () => convertToPermission(await notifee.getNotificationSettings());

  return {
    getPermission,

    async requestPermission() {
      if ((await getPermission()) === 'granted') return 'granted';
      // On Android, Notifee asks off the UI thread, which can throw while a screen is mounting.
      await notifee.requestPermission().catch(logger.createErrorHandler('notifications:request'));
      return getPermission();
    },

    /**
     * Rejects when `request.timeMs` is not in the future. On Android, Notifee's alarm does not keep a dead
     * process alive until the notification is shown. With `request.isDeferrable` a job does, but Doze can
     * delay it. An `id` must keep one of the two.
     */
    async scheduleNotification(request) {
      await notifee.createTriggerNotification(await buildNotification(request), {
        type: TriggerType.TIMESTAMP,
        timestamp: request.timeMs,
        // An exact alarm is silently dropped without the exact-alarm permission.
        ...(!request.isDeferrable && {alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE}}),
      });
    },

    async showNotification(request) {
      await notifee.displayNotification(await buildNotification(request));
    },

    /** Removes those of `ids` that are shown, and leaves pending ones. */
    dismissNotifications: ids => notifee.cancelDisplayedNotifications(ids),

    /** Removes the notifications with these `ids`, whether pending or shown. */
    async cancelNotifications(ids) {
      if (ids.length === 0) return;
      await notifee.cancelAllNotifications(ids);
      // Android deletes the triggers after resolving, and would delete one that is scheduled again meanwhile.
      for (let pollCount = 0; pollCount < MAX_CANCELLATION_POLL_COUNT; pollCount++) {
        if (!(await notifee.getTriggerNotificationIds()).some(id => ids.includes(id))) return;
      }
    },

    listScheduled: async () =>
      (await notifee.getTriggerNotifications())
        .map(({notification}) => readRequest(notification))
        .filter(Boolean),

    listShown: async () =>
      (await notifee.getDisplayedNotifications())
        .map(({notification}) => readRequest(notification))
        .filter(Boolean),

    /** Calls `listener(data)` for each press, including one that came before the first subscriber. */
    subscribeToPresses(listener) {
      listeners.add(listener);
      if (undeliveredData) listener(undeliveredData);
      else if (needsInitialNotification) {
        // A failed read leaves the app on its first screen.
        notifee
          .getInitialNotification()
          .then(
            initial => deliverPress(initial?.notification),
            logger.createErrorHandler('notifications:readInitial'),
          );
      }
      undeliveredData = null;
      needsInitialNotification = false;
      return () => listeners.delete(listener);
    },
  };
}
