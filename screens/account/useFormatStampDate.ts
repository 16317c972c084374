import useFormats from '../../context/useFormats';
import { localDate } from '../../core/data/time/calendar';

/** Spells the day that a stamp falls on, in the device's zone. */
export default function useFormatStampDate(): (stamp: string) => string {
  const { longDate, zone } = useFormats();
  return stamp => longDate(localDate(Date.parse(stamp), zone));
}
