import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  allowReminders,
  openReminderSettings,
} from '../../store/reminders/commands';

/** What reminders cannot do on this kind of device. */
export default function ReminderCaveat(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { permission, caveat, inUse } = useAppSelector(
    state => state.reminders,
  );
  if (caveat === 'pageMustBeOpen') {
    const inPage = t('reminders.notices.inPage');
    const blocked = inUse && permission === 'denied';
    return (
      <Notice
        message={
          blocked ? `${inPage} ${t('reminders.notices.blocked')}` : inPage
        }
      >
        {inUse && permission === 'undetermined' && (
          <Button
            kind="link"
            label={t('reminders.notices.allowNotifications')}
            onPress={() => dispatch(allowReminders())}
          />
        )}
      </Notice>
    );
  }
  if (caveat !== 'mayBeLate' || !inUse || permission !== 'granted') return null;
  return (
    <Notice message={t('reminders.notices.mayBeLate')}>
      <Button
        kind="link"
        label={t('reminders.notices.alarms')}
        onPress={() => dispatch(openReminderSettings('alarms'))}
      />
    </Notice>
  );
}
