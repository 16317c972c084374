import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  allowReminders,
  openReminderSettings,
} from '../../store/reminders/commands';
import { faultText } from '../../utils/errorText';

/** Says why reminders will not arrive on a phone. */
export default function ReminderBanner(): ReactNode {
  const { t } = useTranslation();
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
        message={
          problem &&
          t('reminders.notices.failed', { problem: faultText(problem) })
        }
      />
    );
  }
  return (
    <Notice tone="warning" message={t('reminders.notices.off')}>
      <Button
        kind="link"
        label={t('reminders.notices.openSettings')}
        onPress={() => dispatch(openReminderSettings('notifications'))}
      />
      {mayAsk && (
        <Button
          kind="link"
          label={t('reminders.notices.allow')}
          name={t('reminders.notices.allowNotifications')}
          onPress={() => dispatch(allowReminders())}
        />
      )}
    </Notice>
  );
}
