import { useMemo, type ReactNode } from 'react';
import ListRow from '../../components/ListRow';
import useFormats from '../../context/useFormats';
import type { FileEntry } from '../../core/data/importing/types';
import type { Preview } from '../../store/importing/commands';
import useTheme from '../../styles/useTheme';
import { linesText, skipText } from '../../utils/importWords';
import RowsCard from './RowsCard';
import { groupSkipped } from './skippedGroups';
import useVoice from './useVoice';

type Props = { preview: Preview };

const LINES_NAMED = 5;

export default function PreviewLists({ preview }: Props): ReactNode {
  const voice = useVoice();
  const { t } = voice;
  const { colors } = useTheme();
  const { longDate, weight } = useFormats();
  const skipped = useMemo(() => groupSkipped(preview.skipped), [preview]);
  const withNote = ({ weightKg, note }: FileEntry): string =>
    note
      ? t('importing.preview.withNote', { weight: weight(weightKg), note })
      : weight(weightKg);
  const entryRow = ({ date, weightKg, note }: FileEntry): ReactNode => (
    <ListRow
      key={date}
      title={longDate(date)}
      detail={note}
      figure={weight(weightKg)}
    />
  );
  return (
    <>
      <RowsCard
        title={t('importing.preview.conflictingDates')}
        items={preview.conflicts}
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
          />
        )}
      />
      <RowsCard
        title={t('importing.preview.skippedRows')}
        items={skipped}
        renderRow={({ key, reason, fault, lines }) => (
          <ListRow
            key={key}
            glyph={fault ? 'alert-outline' : 'minus'}
            color={fault ? colors.fill.orange : colors.fill.grey}
            title={skipText(reason, voice)}
            detail={linesText(
              lines.slice(0, LINES_NAMED),
              lines.length - LINES_NAMED,
              t,
            )}
          />
        )}
      />
      <RowsCard
        title={t('importing.preview.newWeighIns')}
        items={preview.fresh}
        renderRow={entryRow}
      />
      <RowsCard
        title={t('importing.preview.alreadyLogged')}
        items={preview.identical}
        renderRow={entryRow}
      />
    </>
  );
}
