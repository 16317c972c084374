import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import useFormats from '../../context/useFormats';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/selectors';
import WaterRemindersSheet from './WaterRemindersSheet';

export default function WaterRemindersRow(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { waterReminders, wakingFrom, wakingUntil } =
    useAppSelector(selectSettings);
  const [editing, setEditing] = useState(false);
  const title = t('water.reminders.title');
  const detail = waterReminders
    ? t('water.reminders.hours', {
        from: formats.time(wakingFrom),
        until: formats.time(wakingUntil),
      })
    : t('water.reminders.off');
  return (
    <>
      <ListRow
        chevron
        glyph="water"
        title={title}
        detail={detail}
        name={`${title}, ${detail}`}
        onPress={() => setEditing(true)}
      />
      {editing && <WaterRemindersSheet onClose={() => setEditing(false)} />}
    </>
  );
}
