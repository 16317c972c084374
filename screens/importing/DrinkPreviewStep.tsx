import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import LeadCard from '../../components/LeadCard';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import SummaryCards from '../../components/SummaryCards';
import useFormats from '../../context/useFormats';
import type { DrinkPreview } from '../../store/importing/drinks';
import RowsCard from './RowsCard';
import SkippedCard from './SkippedCard';

type Props = {
  name: string;
  preview: DrinkPreview;
  save: () => Promise<void>;
  back: () => Promise<void>;
  leave: () => void;
};

const NAMES_SHOWN = 5;

export default function DrinkPreviewStep({
  name,
  preview: { drinks, fresh, skipped, otherNames, splitRows },
  save,
  back,
  leave,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { longDate, volume } = useFormats();
  const dates = [...new Set(drinks.map(({ date }) => date))].sort();
  const [from = '', to = ''] = [dates[0], dates.at(-1)].map(
    date => date && longDate(date),
  );
  const unread = skipped.filter(({ fault }) => fault).length;
  const names = otherNames
    .slice(0, NAMES_SHOWN)
    .map(other => t('importing.quoted', { name: other }))
    .join(', ');
  const warnings = [
    unread > 0 && t('importing.preview.warnings.unread', { count: unread }),
    names && t('water.files.asWater', { count: otherNames.length, names }),
    splitRows > 0 && t('water.files.split', { count: splitRows }),
  ];
  return (
    <>
      <LeadCard
        title={name}
        figure={t('water.log.drinks', { count: drinks.length })}
        line={from === to ? from : t('importing.preview.span', { from, to })}
      />
      <SummaryCards
        cards={[
          { label: t('importing.preview.fresh'), figure: String(fresh.length) },
          {
            label: t('importing.preview.identical'),
            figure: String(drinks.length - fresh.length),
          },
          {
            label: t('importing.preview.skipped'),
            figure: String(skipped.length),
          },
        ]}
      />
      <Notice tone="warning" message={warnings.filter(Boolean).join('\n')} />
      {fresh.length > 0 ? (
        <Button
          label={t('water.files.save', { count: fresh.length })}
          onPress={save}
        />
      ) : (
        <>
          <Notice tone="good" message={t('water.files.nothingNew')} />
          <Button
            kind="secondary"
            label={t('importing.preview.close')}
            onPress={leave}
          />
        </>
      )}
      <Button kind="link" label={t('importing.back')} onPress={back} />
      <SkippedCard skipped={skipped} />
      <RowsCard
        title={t('water.files.fresh')}
        items={fresh}
        renderRow={({ id, date, iconId, volumeMl }) => (
          <ListRow
            key={id}
            title={t(`water.drinks.${iconId}`)}
            detail={longDate(date)}
            figure={volume(volumeMl)}
          />
        )}
      />
    </>
  );
}
