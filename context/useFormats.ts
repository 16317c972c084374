import { useAppSelector } from '../store/hooks';
import selectFormats from '../store/settings/formats';
import type { Formats } from '../utils/formats';

export default function useFormats(): Formats {
  return useAppSelector(selectFormats);
}
