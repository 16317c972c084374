import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import type { DateRange } from '../../core/data/water/waterHistory';
import ReportSheet from './ReportSheet';

type Props = { range: DateRange };

export default function ReportButton({ range }: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="secondary"
        glyph="file-document-outline"
        label={t('progress.form.title')}
        onPress={() => setOpen(true)}
      />
      {open && <ReportSheet range={range} onClose={() => setOpen(false)} />}
    </>
  );
}
