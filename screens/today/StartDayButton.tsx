import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { useAppDispatch } from '../../store/hooks';
import { startDay } from '../../store/meals/commands';
import { hapticSaved } from '../../utils/haptics';

export default function StartDayButton(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Button
      kind="secondary"
      label={t('reminders.actions.start')}
      onPress={() => dispatch(startDay()).then(hapticSaved)}
    />
  );
}
