import type { ReactNode } from 'react';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  allowReminders,
  openReminderSettings,
} from '../../store/reminders/commands';

/** Says why reminders will not arrive on a phone. */
export default function ReminderBanner(): ReactNode {
  const dispatch = useAppDispatch();
  const { permission, caveat, inUse, problem } = useAppSelector(
    state => state.reminders,
  );
  const mayAsk = permission === 'undetermined';
  const silenced = permission === 'denied' || (mayAsk && inUse);
  if (!silenced || caveat === 'pageMustBeOpen') {
    return (
      <Notice
        tone="error"
        message={problem && `Reminders could not be set. ${problem}`}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      message="Notifications are off, so no reminder will arrive. Your schedules still work here."
    >
      <Button
        kind="link"
        label="Open settings"
        onPress={() => dispatch(openReminderSettings('notifications'))}
      />
      {mayAsk && (
        <Button
          kind="link"
          label="Allow"
          name="Allow notifications"
          onPress={() => dispatch(allowReminders())}
        />
      )}
    </Notice>
  );
}
