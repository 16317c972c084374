import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import Segments from '../../components/Segments';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { editSettings } from '../../store/settings/commands';
import { selectSettings } from '../../store/settings/selectors';
import useTheme from '../../styles/useTheme';

const UNITS = {
  weightUnit: { glyph: 'scale-bathroom', fill: 'purple', units: ['kg', 'lb'] },
  volumeUnit: { glyph: 'cup', fill: 'blue', units: ['ml', 'oz'] },
} as const;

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
      controls={
        <Segments
          quiet
          name={title}
          options={units.map(unit => ({ value: unit, label: unit }))}
          value={settings[setting]}
          onChange={unit => dispatch(editSettings(() => ({ [setting]: unit })))}
        />
      }
    />
  );
}
