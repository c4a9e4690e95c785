import {HOUR_MS} from '@ridgepace/shared';
import {i18n} from '../../../i18n/index.js';

export const EXPIRY_WARNING_MS = HOUR_MS;
// A race can overrun its target by a quarter, and then outlast its link too.
export const MAX_TARGET_OVERRUN = 1.25;

const LEAD_TIMES_MS = {expiring: EXPIRY_WARNING_MS, expired: 0};
const getNotificationId = name => `sharing:${name}`;

/** Replaces the notifications for the last hour and the end of a link with those of `share`, if any. */
export async function replaceExpiryNotifications({notificationScheduler, clock}, share) {
  const ids = Object.keys(LEAD_TIMES_MS).map(getNotificationId);
  if (!share) return notificationScheduler.cancelNotifications(ids);
  await notificationScheduler.dismissNotifications(ids);
  for (const [name, leadTimeMs] of Object.entries(LEAD_TIMES_MS)) {
    const timeMs = share.expiresAtMs - leadTimeMs;
    if (timeMs <= clock.getNowMs()) continue;
    await notificationScheduler.scheduleNotification({
      id: getNotificationId(name),
      title: i18n.t(`sharing.notifications.${name}`),
      body: i18n.t('sharing.notifications.body'),
      timeMs: clock.convertToSystemMs(timeMs),
      data: {route: 'LiveRace', raceId: share.raceId},
      channel: 'alerts',
    });
  }
}
