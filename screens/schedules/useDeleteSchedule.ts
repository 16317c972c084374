import { ask } from '../../components/ask';
import { showToast } from '../../components/toast';
import type { Schedule } from '../../core/models/meals';
import { useAppDispatch } from '../../store/hooks';
import { deleteSchedule } from '../../store/meals/scheduleCommands';

/** Deletes a schedule after asking. Resolves to whether it is gone. */
export default function useDeleteSchedule(): (
  schedule: Schedule,
) => Promise<boolean> {
  const dispatch = useAppDispatch();
  return async ({ id, name }) => {
    const sure = await ask({
      title: `Delete '${name}'?`,
      message: 'Its reminders stop. Meals that you have marked are kept.',
      yes: 'Delete',
      destructive: true,
    });
    if (!sure) return false;
    await dispatch(deleteSchedule(id));
    showToast(`'${name}' deleted`);
    return true;
  };
}
