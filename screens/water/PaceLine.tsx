import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ThemedText from '../../components/ThemedText';
import useFormats from '../../context/useFormats';
import { toStored } from '../../core/data/units/units';
import { paceAt, wakingSpans } from '../../core/data/water/pace';
import type { DayProgress } from '../../core/data/water/waterGoal';
import { selectNow, selectZone } from '../../store/device/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/selectors';

type Props = { day: DayProgress };

const BLANK = '\u00A0';
const ROUNDED_TO = { ml: 10, oz: 1 };

/** Today against the pace that the reminders go by. It keeps its room, so that no drink shifts the page. */
export default function PaceLine({ day }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useAppSelector(selectNow);
  const zone = useAppSelector(selectZone);
  const spans = wakingSpans(useAppSelector(selectSettings), day.date, zone);
  const { dueMl, behind } = paceAt(day, spans, now);
  const step = toStored(ROUNDED_TO[formats.volumeUnit], formats.volumeUnit);
  const amount = formats.volume(
    Math.min(Math.round(dueMl / step) * step, day.goalMl),
  );
  const words = behind
    ? t('water.pace.behind', { amount })
    : t('water.pace.even');
  return (
    <ThemedText variant="small" tone="onColor">
      {day.met || dueMl === 0 ? BLANK : words}
    </ThemedText>
  );
}
