import { showFailure } from '../../components/toast';
import { useAppDispatch } from '../../store/hooks';
import { markMeal, type Mark, type MealAddress } from '../../store/meals';
import { hapticSaved } from '../../utils/haptics';

export default function useMarkMeal(): (
  address: MealAddress,
  status: Mark,
) => Promise<void> {
  const dispatch = useAppDispatch();
  return (address, status) =>
    dispatch(markMeal(address, status)).then(hapticSaved, showFailure);
}
