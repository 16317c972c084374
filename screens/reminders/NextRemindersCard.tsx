import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Spinner from '../../components/Spinner';
import ThemedText from '../../components/ThemedText';
import useFormats from '../../context/useFormats';
import { useAppSelector } from '../../store/hooks';
import { selectPausedUntil } from '../../store/reminders/pause';
import { selectReminderOutlook } from '../../store/reminders/selectors';
import { layout } from '../../styles/theme';
import momentWords from './momentWords';

export default function NextRemindersCard(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { coming, problem } = useAppSelector(({ reminders }) => reminders);
  const { next, runsOutAt } = useAppSelector(selectReminderOutlook);
  const paused = useAppSelector(selectPausedUntil) !== undefined;
  // After a failure nobody knows what is set, and the banner says why.
  if (problem) return null;
  if (!coming) return <Spinner name={t('reminding.next.loading')} />;
  return (
    <>
      <Card flush title={t('reminding.next.title')}>
        {next.map(({ id, at, title, body }) => {
          const { day, time } = momentWords(at, formats);
          return (
            <ListRow
              key={id}
              title={title}
              detail={body}
              figure={time}
              figureDetail={day}
            />
          );
        })}
        {next.length === 0 && (
          <ThemedText variant="muted" style={layout.inset}>
            {paused ? t('reminding.next.nonePaused') : t('reminding.next.none')}
          </ThemedText>
        )}
      </Card>
      {runsOutAt !== undefined && (
        <ThemedText variant="footnote">
          {t('reminding.next.runsOut', momentWords(runsOutAt, formats))}
        </ThemedText>
      )}
    </>
  );
}
