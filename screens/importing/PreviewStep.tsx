import { useState, type ReactNode } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import LeadCard from '../../components/LeadCard';
import Notice from '../../components/Notice';
import Segments from '../../components/Segments';
import SummaryCards from '../../components/SummaryCards';
import ThemedText from '../../components/ThemedText';
import useFormats from '../../context/useFormats';
import counted from '../../core/data/counted';
import PreviewLists from './PreviewLists';
import type { StepProps } from './useImportFlow';

const ON_CONFLICT = [
  { value: 'keep', label: 'Keep mine' },
  { value: 'replace', label: 'Replace mine' },
] as const;

export default function PreviewStep({
  step: { source, preview },
  save,
  back,
  leave,
}: StepProps<'preview'>): ReactNode {
  const { longDate } = useFormats();
  const [choice, setChoice] = useState<'keep' | 'replace'>('keep');
  const { entries, fresh, identical, conflicts, skipped, cautions } = preview;
  const ends = new Set(
    [entries[0], entries.at(-1)].map(entry => entry && longDate(entry.date)),
  );
  const toSave = fresh.length + (choice === 'replace' ? conflicts.length : 0);
  const unread = skipped.filter(({ fault }) => fault).length;
  const unreadWords = `${counted(unread, 'row')} could not be read. See “Skipped rows” below.`;
  return (
    <>
      <LeadCard
        title={source.name}
        figure={counted(entries.length, 'weigh-in')}
        line={[...ends].join(' to ')}
      />
      <SummaryCards
        cards={[
          { label: 'New', figure: String(fresh.length) },
          { label: 'Identical', figure: String(identical.length) },
          { label: 'Conflicting', figure: String(conflicts.length) },
          { label: 'Skipped', figure: String(skipped.length) },
        ]}
      />
      <Notice
        tone="warning"
        message={(unread > 0 ? [unreadWords, ...cautions] : cautions).join(
          '\n',
        )}
      />
      {conflicts.length > 0 && (
        <Card>
          <ThemedText>{`Your log has a different entry on ${counted(conflicts.length, 'date')}.`}</ThemedText>
          <Segments
            name="Conflicting dates"
            options={ON_CONFLICT}
            value={choice}
            onChange={setChoice}
          />
        </Card>
      )}
      {identical.length === entries.length && (
        <Notice
          tone="good"
          message="Your log already has every weigh-in in this file."
        />
      )}
      {toSave > 0 ? (
        <Button
          label={`Import ${counted(toSave, 'weigh-in')}`}
          onPress={() => save(choice === 'replace')}
        />
      ) : (
        <Button
          kind="secondary"
          label="Close without changes"
          onPress={leave}
        />
      )}
      <Button kind="link" label="Previous step" onPress={back} />
      <PreviewLists preview={preview} />
    </>
  );
}
