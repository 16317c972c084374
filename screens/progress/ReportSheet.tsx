import type { ReactNode } from 'react';
import { Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import PickerField from '../../components/forms/PickerField';
import SaveButton from '../../components/forms/SaveButton';
import useSavingForm from '../../components/forms/useSavingForm';
import Segments from '../../components/Segments';
import Sheet from '../../components/Sheet';
import ThemedText from '../../components/ThemedText';
import useFormats from '../../context/useFormats';
import {
  MOST_DAYS,
  REPORT_KINDS,
  reportFormSchema,
  type ReportRequest,
} from '../../core/data/progress/reportForm';
import type { DateRange } from '../../core/data/water/waterHistory';
import { selectToday } from '../../store/device/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { exportMeals, printReport } from '../../store/progress/commands';
import reportPage from './report/reportPage';

type Props = { range: DateRange; onClose: () => void };

const ENDS = ['from', 'to'] as const;

export default function ReportSheet({ range, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const form = useSavingForm<ReportRequest, ReportRequest>({
    schema: reportFormSchema(today),
    initial: { kind: 'pages', ...range },
    save({ kind, ...dates }) {
      if (kind === 'csv') return dispatch(exportMeals(dates));
      return dispatch(
        printReport(
          dates,
          report => reportPage(report, formats, t),
          formats.locale.region,
        ),
      );
    },
  });
  const { field: kind } = useController({
    control: form.control,
    name: 'kind',
  });
  const pagesAction =
    Platform.OS === 'web' ? t('progress.form.print') : t('progress.form.share');

  return (
    <Sheet title={t('progress.form.title')} onClose={onClose}>
      <Segments
        name={t('progress.form.kind')}
        options={REPORT_KINDS.map(value => ({
          value,
          label: t(`progress.form.kinds.${value}`),
        }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      <ThemedText>
        {t(`progress.form.hints.${kind.value}`, { max: MOST_DAYS[kind.value] })}
      </ThemedText>
      {ENDS.map(end => (
        <Controller
          key={end}
          control={form.control}
          name={end}
          render={({ field, fieldState }) => (
            <PickerField
              mode="date"
              label={t(`progress.form.ends.${end}`)}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
              maxDate={today}
              formats={formats}
            />
          )}
        />
      ))}
      <SaveButton
        form={form}
        label={kind.value === 'csv' ? t('progress.form.export') : pagesAction}
      />
    </Sheet>
  );
}
