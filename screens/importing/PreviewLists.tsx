import { useMemo, type ReactNode } from 'react';
import ListRow from '../../components/ListRow';
import useFormats from '../../context/useFormats';
import type { FileEntry } from '../../core/data/importing/types';
import type { Preview } from '../../store/importing/commands';
import useTheme from '../../styles/useTheme';
import { linesText, skipText } from '../../utils/importWords';
import ConflictsCard from './ConflictsCard';
import OddReadingsCard from './OddReadingsCard';
import RowsCard from './RowsCard';
import { groupSkipped } from './skippedGroups';
import type { PreviewChoices } from './usePreviewChoices';
import useVoice from './useVoice';

type Props = { preview: Preview; choices: PreviewChoices };

const LINES_NAMED = 5;

export default function PreviewLists({ preview, choices }: Props): ReactNode {
  const voice = useVoice();
  const { t } = voice;
  const { colors } = useTheme();
  const { longDate, weight } = useFormats();
  const skipped = useMemo(
    () =>
      groupSkipped(
        preview.skipped.filter(({ reason }) => reason.code !== 'odd'),
      ),
    [preview],
  );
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
      <OddReadingsCard odd={preview.odd} choices={choices} />
      <ConflictsCard choices={choices} />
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
        items={choices.fresh}
        renderRow={entryRow}
      />
      <RowsCard
        title={t('importing.preview.alreadyLogged')}
        items={choices.identical}
        renderRow={entryRow}
      />
    </>
  );
}
