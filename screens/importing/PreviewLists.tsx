import { useMemo, type ReactNode } from 'react';
import ListRow from '../../components/ListRow';
import useFormats from '../../context/useFormats';
import type { FileEntry } from '../../core/data/importing/types';
import type { Preview } from '../../store/importing/commands';
import useTheme from '../../styles/useTheme';
import RowsCard from './RowsCard';
import { groupSkipped, nameLines } from './skippedGroups';

type Props = { preview: Preview };

export default function PreviewLists({ preview }: Props): ReactNode {
  const { colors } = useTheme();
  const { longDate, weight } = useFormats();
  const skipped = useMemo(() => groupSkipped(preview.skipped), [preview]);
  const withNote = ({ weightKg, note }: FileEntry): string =>
    `${weight(weightKg)}${note && `, “${note}”`}`;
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
        title="Conflicting dates"
        items={preview.conflicts}
        renderRow={({ logged, incoming }) => (
          <ListRow
            key={logged.date}
            title={longDate(logged.date)}
            detail={`Yours: ${withNote(logged)}\nFile: ${incoming.note === logged.note ? weight(incoming.weightKg) : withNote(incoming)}`}
          />
        )}
      />
      <RowsCard
        title="Skipped rows"
        items={skipped}
        renderRow={({ reason, fault, lines }) => (
          <ListRow
            key={reason}
            glyph={fault ? 'alert-outline' : 'minus'}
            color={fault ? colors.fill.orange : colors.fill.grey}
            title={reason}
            detail={nameLines(lines)}
          />
        )}
      />
      <RowsCard
        title="New weigh-ins"
        items={preview.fresh}
        renderRow={entryRow}
      />
      <RowsCard
        title="Already in your log"
        items={preview.identical}
        renderRow={entryRow}
      />
    </>
  );
}
