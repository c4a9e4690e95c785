import {getPhone, usePolledValue} from './controls.js';

const getScheduler = () => getPhone().services.notificationScheduler;

async function readNotifications() {
  const scheduler = getScheduler();
  return {
    permission: await scheduler.getPermission(),
    shown: await scheduler.listShown(),
    scheduled: (await scheduler.listScheduled()).sort((left, right) => left.timeMs - right.timeMs),
  };
}

function changePermission(permission) {
  getScheduler().setPermission(permission);
  getPhone().returnToForeground();
}

function NotificationList({title, requests = [], isOpen}) {
  return (
    <details open={isOpen}>
      <summary>
        {title} ({requests.length})
      </summary>
      <ul>
        {requests.map(request => (
          <li key={request.id}>
            {request.timeMs && `${new Date(request.timeMs).toLocaleString('en-GB')}: `}
            {request.title}. {request.body}{' '}
            <button onClick={() => getScheduler().pressNotification(request.id)}>Press</button>
          </li>
        ))}
      </ul>
    </details>
  );
}

export function NotificationsPanel() {
  const state = usePolledValue(readNotifications);
  return (
    <section>
      <h2>Notifications</h2>
      <div className="row">
        Permission: {state?.permission}
        <button onClick={() => changePermission('granted')}>Allow</button>
        <button onClick={() => changePermission('denied')}>Deny</button>
      </div>
      <NotificationList title="Shown" requests={state?.shown} isOpen />
      <NotificationList title="Scheduled" requests={state?.scheduled} />
    </section>
  );
}
