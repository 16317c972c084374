import type { ReactNode } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import LeadCard from '../../components/LeadCard';
import Notice from '../../components/Notice';
import Segments from '../../components/Segments';
import SummaryCards from '../../components/SummaryCards';
import ThemedText from '../../components/ThemedText';
import useFormats from '../../context/useFormats';
import { losesNumber } from '../../core/data/importing/leftOut';
import {
  swapsFor,
  type Preview,
  type Swap,
} from '../../store/importing/commands';
import { cautionText } from '../../utils/importWords';
import PreviewLists from './PreviewLists';
import usePreviewChoices from './usePreviewChoices';
import useVoice from './useVoice';

type Props = {
  name: string;
  preview: Preview;
  save: (swaps: Swap[]) => Promise<void>;
  back: () => Promise<void>;
  leave: () => void;
};

const ON_CONFLICT = ['keep', 'replace'] as const;
const WARNINGS = ['unread', 'oddLeft', 'numbersLeft'] as const;

export default function PreviewStep({
  name,
  preview,
  save,
  back,
  leave,
}: Props): ReactNode {
  const voice = useVoice();
  const { t } = voice;
  const { longDate } = useFormats();
  const choices = usePreviewChoices(preview);
  const { entries, fresh, identical, conflicts, replaces } = choices;
  const { skipped, cautions, odd } = preview;
  const [from = '', to = ''] = [entries[0], entries.at(-1)].map(
    entry => entry && longDate(entry.date),
  );
  const replaced = conflicts.filter(({ logged }) => replaces(logged.date));
  const toSave = fresh.length + replaced.length;
  const forAll = ON_CONFLICT.find(
    value => replaced.length === (value === 'keep' ? 0 : conflicts.length),
  );
  // A ticked reading is no longer skipped, but one that it displaces is.
  const added = entries.length - preview.entries.length;
  const oddLeft = odd.length - choices.takenCount;
  const counts = {
    unread: skipped.filter(({ fault }) => fault).length,
    oddLeft,
    numbersLeft: skipped.filter(losesNumber).length - added - oddLeft,
  };
  const warnings = [
    ...WARNINGS.filter(kind => counts[kind] > 0).map(kind =>
      t(`importing.preview.warnings.${kind}`, { count: counts[kind] }),
    ),
    ...cautions.map(caution => cautionText(caution, voice)),
  ];
  return (
    <>
      <LeadCard
        title={name}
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
            figure: String(skipped.length - added),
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
            value={forAll}
            onChange={value => choices.replaceAll(value === 'replace')}
          />
        </Card>
      )}
      {identical.length === entries.length && (
        <Notice tone="good" message={t('importing.preview.nothingNew')} />
      )}
      {toSave > 0 ? (
        <Button
          label={t('importing.preview.save', { count: toSave })}
          onPress={() => save(swapsFor(choices, replaces))}
        />
      ) : (
        <Button
          kind="secondary"
          label={t('importing.preview.close')}
          onPress={leave}
        />
      )}
      <Button kind="link" label={t('importing.back')} onPress={back} />
      <PreviewLists preview={preview} choices={choices} />
    </>
  );
}
