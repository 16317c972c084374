import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { chooseForDevice } from '../../store/device/commands';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  allowReminders,
  openReminderSettings,
} from '../../store/reminders/commands';

type Props = {
  /** On Today it shows once it matters, and goes when it has been read. */
  untilRead?: boolean;
};

/** What reminders cannot do on this kind of device. */
export default function ReminderCaveat({ untilRead }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { permission, caveat, inUse } = useAppSelector(
    state => state.reminders,
  );
  const read = useAppSelector(({ device }) => device.choices.caveatRead);
  if (untilRead && (read || !inUse)) return null;
  const dismiss = untilRead && (
    <Button
      kind="link"
      label={t('reminding.hideCaveat')}
      onPress={() => dispatch(chooseForDevice({ caveatRead: true }))}
    />
  );
  if (caveat === 'pageMustBeOpen') {
    const inPage = t('reminders.notices.inPage');
    const blocked = permission === 'denied';
    const allow = permission === 'undetermined' && (
      <Button
        kind="link"
        label={t('reminders.notices.allowNotifications')}
        onPress={() => dispatch(allowReminders())}
      />
    );
    return (
      <Notice
        message={
          blocked ? `${inPage} ${t('reminders.notices.blocked')}` : inPage
        }
      >
        {(allow || dismiss) && (
          <>
            {allow}
            {dismiss}
          </>
        )}
      </Notice>
    );
  }
  if (caveat !== 'mayBeLate') return null;
  if (untilRead && permission !== 'granted') return null;
  return (
    <Notice message={t('reminders.notices.mayBeLate')}>
      <Button
        kind="link"
        label={t('reminders.notices.alarms')}
        onPress={() => dispatch(openReminderSettings('alarms'))}
      />
      {dismiss}
    </Notice>
  );
}
