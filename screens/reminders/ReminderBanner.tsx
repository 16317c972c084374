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

type Props = {
  /** Also says what would stop reminders that are not in use. */
  always?: boolean;
};

/** Says why reminders will not arrive on a phone. */
export default function ReminderBanner({ always }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const {
    permission,
    caveat,
    inUse,
    problem,
    blocked = [],
    coming = [],
  } = useAppSelector(state => state.reminders);
  const mayAsk = permission === 'undetermined';
  const silenced = permission === 'denied' || (mayAsk && (inUse || always));
  const toSettings = (
    <Button
      kind="link"
      label={t('reminders.notices.openSettings')}
      onPress={() => dispatch(openReminderSettings('notifications'))}
    />
  );
  if (!silenced || caveat === 'pageMustBeOpen') {
    const lost = blocked.filter(
      channel => always || coming.some(one => one.channel === channel),
    );
    return (
      <>
        <Notice
          tone="error"
          message={
            problem &&
            t('reminders.notices.failed', { problem: faultText(problem) })
          }
        />
        {lost.map(channel => (
          <Notice
            key={channel}
            tone="warning"
            message={t(`reminding.device.blocked.${channel}`)}
          >
            {toSettings}
          </Notice>
        ))}
      </>
    );
  }
  return (
    <Notice tone="warning" message={t('reminders.notices.off')}>
      {toSettings}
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
