import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import useFormats from '../../context/useFormats';
import type { DrinkLog } from '../../core/models/drinks';
import useTheme from '../../styles/useTheme';
import GlyphButton from '../../components/GlyphButton';
import ListRow from '../../components/ListRow';
import DRINKS from '../../components/water/drinks';
import servingWords from '../../store/water/servingWords';

/** The drink comes as flat fields: a save reads its whole shard anew, and only changed rows should draw. */
type Props = DrinkLog & {
  onEdit: (log: DrinkLog) => void;
  onDelete: (log: DrinkLog) => void;
};

function DrinkRow({ onEdit, onDelete, ...log }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formats = useFormats();
  const { glyph, color } = DRINKS[log.iconId];
  const time = formats.timeAt(log.at);
  const what = `${servingWords(log, formats, t)}, ${time}`;
  return (
    <ListRow
      glyph={glyph}
      color={color}
      title={t(`water.drinks.${log.iconId}`)}
      detail={time}
      figure={formats.volume(log.volumeMl)}
      name={t('water.edit', { what })}
      onPress={() => onEdit(log)}
      controls={
        <GlyphButton
          name={t('water.delete', { what })}
          glyph="trash-can-outline"
          color={colors.text.muted}
          onPress={() => onDelete(log)}
        />
      }
    />
  );
}

export default memo(DrinkRow);
