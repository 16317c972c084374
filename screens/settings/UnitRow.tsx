import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import Segments from '../../components/Segments';
import type { Settings } from '../../core/models/settings';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { editSettings } from '../../store/settings/commands';
import { selectSettings } from '../../store/settings/selectors';
import useTheme from '../../styles/useTheme';

const UNITS = {
  weightUnit: {
    glyph: 'scale-bathroom',
    fill: 'purple',
    units: ['kg', 'lb', 'st'],
  },
  volumeUnit: { glyph: 'cup', fill: 'blue', units: ['ml', 'oz'] },
} as const;

type Choice = (typeof UNITS)[keyof typeof UNITS]['units'][number];

/** Stones are pounds written another way, so a release without them shows pounds. */
const CHOSEN: Record<Choice, Partial<Settings>> = {
  kg: { weightUnit: 'kg', inStones: false },
  lb: { weightUnit: 'lb', inStones: false },
  st: { weightUnit: 'lb', inStones: true },
  ml: { volumeUnit: 'ml' },
  oz: { volumeUnit: 'oz' },
};

type Props = { setting: keyof typeof UNITS };

export default function UnitRow({ setting }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const { glyph, fill, units } = UNITS[setting];
  const title = t(`settings.units.${setting}`);
  return (
    <ListRow
      glyph={glyph}
      color={colors.fill[fill]}
      title={title}
      aside={
        <Segments
          quiet
          name={title}
          options={units.map(unit => ({ value: unit, label: unit }))}
          value={
            setting === 'weightUnit' && settings.inStones
              ? 'st'
              : settings[setting]
          }
          onChange={unit => dispatch(editSettings(() => CHOSEN[unit]))}
        />
      }
    />
  );
}
