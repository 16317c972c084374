import { useMemo, type ReactNode } from 'react';
import ListRow from '../../components/ListRow';
import type { Skipped } from '../../core/data/importing/types';
import useTheme from '../../styles/useTheme';
import { linesText, skipText } from '../../utils/importWords';
import RowsCard from './RowsCard';
import { groupSkipped } from './skippedGroups';
import useVoice from './useVoice';

type Props = { skipped: readonly Skipped[] };

const LINES_NAMED = 5;

/** Odd readings are left out here, since they have a card of their own. */
export default function SkippedCard({ skipped }: Props): ReactNode {
  const voice = useVoice();
  const { t } = voice;
  const { colors } = useTheme();
  const groups = useMemo(
    () => groupSkipped(skipped.filter(({ reason }) => reason.code !== 'odd')),
    [skipped],
  );
  return (
    <RowsCard
      title={t('importing.preview.skippedRows')}
      items={groups}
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
  );
}
