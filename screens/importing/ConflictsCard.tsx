import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import useFormats from '../../context/useFormats';
import type { FileEntry } from '../../core/data/importing/types';
import RowsCard from './RowsCard';
import TickBox from './TickBox';
import type { PreviewChoices } from './usePreviewChoices';

type Props = { choices: PreviewChoices };

export default function ConflictsCard({ choices }: Props): ReactNode {
  const { t } = useTranslation();
  const { longDate, weight } = useFormats();
  const withNote = ({ weightKg, note }: FileEntry): string =>
    note
      ? t('importing.preview.withNote', { weight: weight(weightKg), note })
      : weight(weightKg);
  return (
    <RowsCard
      title={t('importing.preview.conflictingDates')}
      intro={t('importing.preview.conflictIntro')}
      items={choices.conflicts}
      renderRow={({ logged, incoming }) => (
        <ListRow
          key={logged.date}
          title={longDate(logged.date)}
          detail={t('importing.preview.conflict', {
            logged: withNote(logged),
            incoming:
              incoming.note === logged.note
                ? weight(incoming.weightKg)
                : withNote(incoming),
          })}
          controls={
            <TickBox
              name={t('importing.preview.replaceOn', {
                date: longDate(logged.date),
              })}
              ticked={choices.replaces(logged.date)}
              onChange={ticked => choices.replace(logged.date, ticked)}
            />
          }
        />
      )}
    />
  );
}
