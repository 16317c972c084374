import { useState, type ReactNode } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import LeadCard from '../../components/LeadCard';
import Notice from '../../components/Notice';
import Segments from '../../components/Segments';
import SummaryCards from '../../components/SummaryCards';
import ThemedText from '../../components/ThemedText';
import useFormats from '../../context/useFormats';
import { cautionText } from '../../utils/importWords';
import PreviewLists from './PreviewLists';
import type { StepProps } from './useWeightImport';
import useVoice from './useVoice';

const ON_CONFLICT = ['keep', 'replace'] as const;

export default function PreviewStep({
  step: { source, preview },
  save,
  back,
  leave,
}: StepProps<'preview'>): ReactNode {
  const voice = useVoice();
  const { t } = voice;
  const { longDate } = useFormats();
  const [choice, setChoice] = useState<'keep' | 'replace'>('keep');
  const { entries, fresh, identical, conflicts, skipped, cautions } = preview;
  const [from = '', to = ''] = [entries[0], entries.at(-1)].map(
    entry => entry && longDate(entry.date),
  );
  const toSave = fresh.length + (choice === 'replace' ? conflicts.length : 0);
  const unread = skipped.filter(({ fault }) => fault).length;
  const warnings = cautions.map(caution => cautionText(caution, voice));
  if (unread > 0)
    warnings.unshift(t('importing.preview.unread', { count: unread }));
  return (
    <>
      <LeadCard
        title={source.name}
        figure={t('importing.preview.found', { count: entries.length })}
        line={from === to ? from : t('importing.preview.span', { from, to })}
      />
      <SummaryCards
        cards={[
          { label: t('importing.preview.fresh'), figure: String(fresh.length) },
          {
            label: t('importing.preview.identical'),
            figure: String(identical.length),
          },
          {
            label: t('importing.preview.conflicting'),
            figure: String(conflicts.length),
          },
          {
            label: t('importing.preview.skipped'),
            figure: String(skipped.length),
          },
        ]}
      />
      <Notice tone="warning" message={warnings.join('\n')} />
      {conflicts.length > 0 && (
        <Card>
          <ThemedText>
            {t('importing.preview.differs', { count: conflicts.length })}
          </ThemedText>
          <Segments
            name={t('importing.preview.conflictingDates')}
            options={ON_CONFLICT.map(value => ({
              value,
              label: t(`importing.preview.onConflict.${value}`),
            }))}
            value={choice}
            onChange={setChoice}
          />
        </Card>
      )}
      {identical.length === entries.length && (
        <Notice tone="good" message={t('importing.preview.nothingNew')} />
      )}
      {toSave > 0 ? (
        <Button
          label={t('importing.preview.save', { count: toSave })}
          onPress={() => save(choice === 'replace')}
        />
      ) : (
        <Button
          kind="secondary"
          label={t('importing.preview.close')}
          onPress={leave}
        />
      )}
      <Button kind="link" label={t('importing.back')} onPress={back} />
      <PreviewLists preview={preview} />
    </>
  );
}
