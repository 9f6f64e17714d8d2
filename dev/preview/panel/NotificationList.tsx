import type { ScheduledNotification } from '../../../src/platform/system';

const TIMESTAMP_FORMAT = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'short',
});

interface NotificationListProps {
  notifications: ScheduledNotification[];
  onPress: (notificationId: string) => void;
}

export function NotificationList({ notifications, onPress }: NotificationListProps) {
  return (
    <section>
      {notifications.length === 0 && (
        <p className="row">None. Reminders appear here, ready to press.</p>
      )}
      {notifications.map(({ id, title, body, timestamp }) => (
        <button key={id} className="row" onClick={() => onPress(id)}>
          <span>
            {title}
            <small>{body}</small>
          </span>
          <span className="badge">{TIMESTAMP_FORMAT.format(timestamp)}</span>
        </button>
      ))}
    </section>
  );
}
