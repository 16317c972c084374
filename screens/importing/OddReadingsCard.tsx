import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import useFormats from '../../context/useFormats';
import type { OddReading } from '../../core/data/importing/types';
import { linesText } from '../../utils/importWords';
import RowsCard from './RowsCard';
import TickBox from './TickBox';
import type { PreviewChoices } from './usePreviewChoices';

type Props = { odd: OddReading[]; choices: PreviewChoices };

export default function OddReadingsCard({ odd, choices }: Props): ReactNode {
  const { t } = useTranslation();
  const { longDate, weight } = useFormats();
  return (
    <RowsCard
      title={t('importing.preview.oddReadings')}
      intro={t('importing.preview.oddIntro')}
      items={odd}
      renderRow={reading => (
        <ListRow
          key={reading.line}
          title={longDate(reading.date)}
          detail={[linesText([reading.line], 0, t), reading.note]
            .filter(Boolean)
            .join(' · ')}
          figure={weight(reading.weightKg)}
          controls={
            <TickBox
              name={t('importing.preview.takeOdd', {
                weight: weight(reading.weightKg),
                date: longDate(reading.date),
              })}
              ticked={choices.isTaken(reading)}
              onChange={ticked => choices.take(reading, ticked)}
            />
          }
        />
      )}
    />
  );
}
