import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import useFormats from '../../context/useFormats';
import { bodyMassIndex, heightText } from '../../core/data/units/height';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/selectors';

type Props = { latestKg: number; onEditHeight: () => void };

/** A figure alone: it has no band, colour or verdict. */
export default function BmiCard({ latestKg, onEditHeight }: Props): ReactNode {
  const { t } = useTranslation();
  const { weightUnit, locale, number } = useFormats();
  const heightCm = useAppSelector(state => selectSettings(state).heightCm);
  const figures = heightCm
    ? {
        detail: t(
          `weight.bmi.basis.${weightUnit}`,
          heightText(heightCm, locale.separators),
        ),
        figure: number(bodyMassIndex(latestKg, heightCm), 1),
      }
    : { detail: t('weight.bmi.addHeight') };
  return (
    <Card flush>
      <ListRow
        chevron
        glyph="human-male-height"
        title={t('weight.bmi.title')}
        {...figures}
        onPress={onEditHeight}
      />
    </Card>
  );
}
