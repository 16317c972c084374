import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Toggle from '../../components/forms/Toggle';
import LeadCard from '../../components/LeadCard';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Segments from '../../components/Segments';
import ThemedText from '../../components/ThemedText';
import useFormats from '../../context/useFormats';
import {
  hasKind,
  KEEP_MINE,
  talliesOf,
} from '../../core/data/importing/account/accountPlan';
import { planSchedules } from '../../core/data/importing/account/schedulePlan';
import { useAppSelector } from '../../store/hooks';
import {
  changesFor,
  importAccount,
  selectScheduleSetting,
  type AccountPreview,
} from '../../store/importing/account';
import { faultText } from '../../utils/errorText';
import {
  describeAccount,
  fileWarnings,
  kindText,
  switchedOffTexts,
  tallyText,
} from './accountWords';
import RowsCard from './RowsCard';
import type { OpenImport } from './useImportFlow';

type Props = { preview: AccountPreview; open: OpenImport };

const SIDES = ['account', 'file'] as const;

export default function AccountPreviewStep({
  preview,
  open,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { dateAt } = useFormats();
  const setting = useAppSelector(selectScheduleSetting);
  const [choices, setChoices] = useState(KEEP_MINE);
  const changes = useMemo(
    () => changesFor(preview, setting, choices),
    [preview, setting, choices],
  );
  const { total, schedules } = changes;
  // No choice changes these, and a file may hold tens of thousands of entries.
  const { found, tallies, different, deleted } = useMemo(() => {
    const { counted } = planSchedules(preview.schedules, setting, KEEP_MINE);
    const things = [...preview.records, ...counted];
    return {
      found: things.length,
      tallies: talliesOf(things),
      different: things.filter(one => hasKind(one, 'different')).length,
      deleted: things.filter(one => hasKind(one, 'deleted')).length,
    };
  }, [preview, setting]);
  const warnings = [
    ...fileWarnings(preview, t),
    ...switchedOffTexts(schedules.switchedOff, t),
  ];
  const save = (): Promise<void> =>
    open.save({
      total,
      run: onProgress => importAccount(changes, onProgress),
      describe: describeAccount(changes),
    });

  return (
    <>
      <LeadCard
        title={open.name}
        figure={t('account.import.found', { count: found })}
        line={t('account.import.exported', {
          date: dateAt(preview.exportedAt),
        })}
      />
      <Notice tone="warning" message={warnings.join('\n')} />
      {found > 0 && (
        <Card flush title={t('account.import.inFile')}>
          {tallies.map(tally => (
            <ListRow
              key={tally.type}
              title={kindText(tally, t)}
              detail={tallyText(tally, t)}
            />
          ))}
        </Card>
      )}
      {different > 0 && (
        <Card>
          <ThemedText>
            {t('account.import.differs', { count: different })}
          </ThemedText>
          <Segments
            name={t('account.import.whereDifferent')}
            options={SIDES.map(value => ({
              value,
              label: t(`account.import.sides.${value}`),
            }))}
            value={choices.different ? 'file' : 'account'}
            onChange={side =>
              setChoices({ ...choices, different: side === 'file' })
            }
          />
        </Card>
      )}
      {deleted > 0 && (
        <Card flush>
          <ListRow
            title={t('account.import.bringBack')}
            detail={t('account.import.deleted', { count: deleted })}
            controls={
              <Toggle
                name={t('account.import.bringBack')}
                value={choices.deleted}
                onChange={on => setChoices({ ...choices, deleted: on })}
              />
            }
          />
        </Card>
      )}
      {total + different + deleted + warnings.length === 0 && (
        <Notice tone="good" message={t('account.import.nothingNew')} />
      )}
      {total > 0 ? (
        <Button
          label={t('account.import.save', { count: total })}
          onPress={save}
        />
      ) : (
        <Button
          kind="secondary"
          label={t('importing.preview.close')}
          onPress={open.leave}
        />
      )}
      <Button kind="link" label={t('importing.back')} onPress={open.back} />
      <ThemedText variant="muted">{t('account.import.never')}</ThemedText>
      <RowsCard
        title={t('account.import.leftOut')}
        items={preview.invalid}
        renderRow={({ type, place, fault }) => (
          <ListRow
            key={`${type}/${place}`}
            title={`${t(`sync.entries.${type}`)} · ${t('account.import.place', { place })}`}
            detail={[fault.field, faultText(fault)].filter(Boolean).join(': ')}
          />
        )}
      />
    </>
  );
}
