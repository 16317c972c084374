import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { rangeWords } from '../../components/water/waterWords';
import useFormats from '../../context/useFormats';
import {
  rangeAround,
  type DateRange,
  type Span,
} from '../../core/data/water/waterHistory';
import { selectToday } from '../../store/device/selectors';
import { useAppSelector } from '../../store/hooks';

export type Period = {
  span: Span;
  /** The day that the period lies around. It is today at the latest. */
  chosen: string;
  range: DateRange;
  label: string;
  /** Whether it holds today. */
  isLatest: boolean;
  setSpan: (span: Span) => void;
  choose: (date: string) => void;
};

/** The calendar week or month that a screen shows. It starts as the week of `firstDay`, or of today. */
export default function usePeriod(firstDay?: string): Period {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useAppSelector(selectToday);
  const [span, setSpan] = useState<Span>('week');
  const [picked, choose] = useState(firstDay);
  const chosen = picked && picked < today ? picked : today;
  const range = rangeAround(chosen, span, formats.locale.firstWeekday);
  return {
    span,
    chosen,
    range,
    label: rangeWords(range, span, today, formats, t),
    isLatest: range.to >= today,
    setSpan,
    choose,
  };
}
