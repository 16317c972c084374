import { useRoute } from '@react-navigation/native';
import type { ScreenProps } from '../routes';

/** Whether the import was opened from Water history. */
export default function useWantsDrinks(): boolean {
  return useRoute<ScreenProps<'Import'>['route']>().params?.drinks ?? false;
}
