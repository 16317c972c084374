import { useTranslation } from 'react-i18next';
import { ask } from '../../components/ask';
import { showToast } from '../../components/toast';
import type { Schedule } from '../../core/models/meals';
import { useAppDispatch } from '../../store/hooks';
import { deleteSchedule } from '../../store/meals/scheduleCommands';

/** Deletes a schedule after asking. Resolves to whether it is gone. */
export default function useDeleteSchedule(): (
  schedule: Schedule,
) => Promise<boolean> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return async ({ id, name }) => {
    const sure = await ask({
      title: t('meals.schedules.askDelete', { name }),
      message: t('meals.schedules.deleteHint'),
      yes: t('common.delete'),
      destructive: true,
    });
    if (!sure) return false;
    await dispatch(deleteSchedule(id));
    showToast(t('meals.schedules.deleted', { name }));
    return true;
  };
}
