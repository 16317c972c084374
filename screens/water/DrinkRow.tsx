import { memo, type ReactNode } from 'react';
import useFormats from '../../context/useFormats';
import type { DrinkLog } from '../../core/models/drinks';
import useTheme from '../../styles/useTheme';
import GlyphButton from '../../components/GlyphButton';
import ListRow from '../../components/ListRow';
import DRINKS from '../../components/water/drinks';
import { servingWords } from '../../components/water/waterWords';

/** The drink comes as flat fields: a save reads its whole shard anew, and only changed rows should draw. */
type Props = DrinkLog & {
  onEdit: (log: DrinkLog) => void;
  onDelete: (log: DrinkLog) => void;
};

function DrinkRow({ onEdit, onDelete, ...log }: Props): ReactNode {
  const { colors } = useTheme();
  const formats = useFormats();
  const { name, glyph, color } = DRINKS[log.iconId];
  const time = formats.timeAt(log.at);
  const words = `${servingWords(log, formats)}, ${time}`;
  return (
    <ListRow
      glyph={glyph}
      color={color}
      title={name}
      detail={time}
      figure={formats.volume(log.volumeMl)}
      name={`Edit ${words}`}
      onPress={() => onEdit(log)}
      controls={
        <GlyphButton
          name={`Delete ${words}`}
          glyph="trash-can-outline"
          color={colors.text.muted}
          onPress={() => onDelete(log)}
        />
      }
    />
  );
}

export default memo(DrinkRow);
