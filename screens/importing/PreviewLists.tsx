import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import useFormats from '../../context/useFormats';
import type { FileEntry } from '../../core/data/importing/types';
import type { Preview } from '../../store/importing/commands';
import ConflictsCard from './ConflictsCard';
import OddReadingsCard from './OddReadingsCard';
import RowsCard from './RowsCard';
import SkippedCard from './SkippedCard';
import type { PreviewChoices } from './usePreviewChoices';

type Props = { preview: Preview; choices: PreviewChoices };

export default function PreviewLists({ preview, choices }: Props): ReactNode {
  const { t } = useTranslation();
  const { longDate, weight } = useFormats();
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
      <SkippedCard skipped={preview.skipped} />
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
