import * as notificationTypes from '@notifee/react-native/dist/types/Notification';
import * as androidTypes from '@notifee/react-native/dist/types/NotificationAndroid';
import * as triggerTypes from '@notifee/react-native/dist/types/Trigger';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import {createNotificationScheduler} from './createNotificationScheduler.js';

const REQUEST = {
  id: 'reminder:1',
  title: '<b>Up & down',
  timeMs: Date.parse('2200-01-01'),
  channel: 'reminders',
  data: {route: 'Training'},
};

/** Schedules `request` and returns the arguments as Notifee's own validators pass them on. */
async function scheduleRequest(platform, request = REQUEST) {
  const notifee = {
    onForegroundEvent: jest.fn(),
    onBackgroundEvent: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
  };
  const notifeeModule = {...notificationTypes, ...androidTypes, ...triggerTypes, default: notifee};
  const scheduler = createNotificationScheduler({
    notifeeModule,
    platform,
    logger: {createErrorHandler: jest.fn()},
  });
  await scheduler.scheduleNotification(request);
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  return {
    notifee,
    scheduler,
    notification: validateNotification(notification),
    trigger: validateTrigger(trigger),
  };
}

test('Android gets escaped text and a single inexact alarm', async () => {
  const {notification, trigger} = await scheduleRequest('android');
  expect(notification.title).toBe('&lt;b&gt;Up &amp; down');
  expect(trigger).toMatchObject({
    timestamp: REQUEST.timeMs,
    repeatFrequency: -1,
    alarmManager: {type: triggerTypes.AlarmType.SET_AND_ALLOW_WHILE_IDLE},
  });
});

test('a deferrable request is a job on Android, not an alarm', async () => {
  const {trigger} = await scheduleRequest('android', {...REQUEST, isDeferrable: true});
  expect(trigger).toEqual({type: 0, timestamp: REQUEST.timeMs, repeatFrequency: -1});
});

test.each([
  ['reminders', 'active'],
  ['alerts', 'timeSensitive'],
])('iOS gets plain text, and %s are %s', async (channel, interruptionLevel) => {
  const {notification} = await scheduleRequest('ios', {...REQUEST, channel});
  expect(notification).toMatchObject({title: REQUEST.title, ios: {interruptionLevel}});
});

test('a press before the first subscriber is delivered once', async () => {
  const {notifee, scheduler, notification} = await scheduleRequest('android');
  const listener = jest.fn();
  await notifee.onBackgroundEvent.mock.lastCall[0]({
    type: notificationTypes.EventType.PRESS,
    detail: {notification},
  });
  scheduler.subscribeToPresses(listener)();
  scheduler.subscribeToPresses(listener);
  expect(listener.mock.calls).toEqual([[REQUEST.data]]);
});

test('the press that started the Android process is read from the initial notification', async () => {
  const {notifee, scheduler, notification} = await scheduleRequest('android');
  notifee.getInitialNotification = async () => ({notification});
  expect(await new Promise(scheduler.subscribeToPresses)).toEqual(REQUEST.data);
});
