import type { ReactNode } from 'react';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  allowReminders,
  openReminderSettings,
} from '../../store/reminders/commands';

const IN_PAGE = 'In a browser, reminders show only while this page is open.';
const BLOCKED =
  "Notifications are blocked, so they show in the page alone. You can allow them in the browser's settings for this site.";

/** What reminders cannot do on this kind of device. */
export default function ReminderCaveat(): ReactNode {
  const dispatch = useAppDispatch();
  const { permission, caveat, inUse } = useAppSelector(
    state => state.reminders,
  );
  if (caveat === 'pageMustBeOpen') {
    const blocked = inUse && permission === 'denied';
    return (
      <Notice message={blocked ? `${IN_PAGE} ${BLOCKED}` : IN_PAGE}>
        {inUse && permission === 'undetermined' && (
          <Button
            kind="link"
            label="Allow notifications"
            onPress={() => dispatch(allowReminders())}
          />
        )}
      </Notice>
    );
  }
  if (caveat !== 'mayBeLate' || !inUse || permission !== 'granted') return null;
  return (
    <Notice message="Reminders may be up to an hour late unless Android allows this app to set alarms.">
      <Button
        kind="link"
        label="Alarms & reminders"
        onPress={() => dispatch(openReminderSettings('alarms'))}
      />
    </Notice>
  );
}
