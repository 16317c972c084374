import { useTranslation } from 'react-i18next';
import type { ScheduleForm } from '../../core/data/meals/mealForms';
import {
  fittedBeside,
  starterForm,
  usualMeals,
  type Starter,
} from '../../core/data/meals/starters';
import type { WholeSchedule } from '../../core/data/meals/wholeSchedules';
import { useAppStore } from '../../store/hooks';
import { selectWholeSchedules } from '../../store/meals/selectors';
import useAppNavigation from '../useAppNavigation';

type Openers = {
  openStarter: (starter: Starter) => void;
  openHoliday: () => void;
};

/** Opens the editor on a schedule that is filled in and not yet saved. */
export default function useNewSchedule(): Openers {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const store = useAppStore();
  const wholes = (): WholeSchedule[] => selectWholeSchedules(store.getState());
  const formOf = (starter: Starter): ScheduleForm =>
    starterForm(starter, t(`meals.starters.names.${starter}`), meal =>
      t(`meals.mealNames.${meal}`),
    );
  const open = (form: ScheduleForm): void => {
    const others = wholes().map(({ schedule }) => schedule);
    navigation.navigate('ScheduleEditor', {
      prefilled: fittedBeside(others, form),
    });
  };
  return {
    openStarter: starter => open(formOf(starter)),
    openHoliday() {
      const plain = formOf('threeMeals');
      open({
        ...plain,
        name: t('meals.scheduleNames.holiday'),
        type: 'date',
        meals: usualMeals(wholes()) ?? plain.meals,
      });
    },
  };
}
