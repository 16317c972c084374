import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ask } from '../../components/ask';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import ThemedText from '../../components/ThemedText';
import type { ResetConfirm } from '../../core/models/account';
import { resetPassword } from '../../store/account/commands';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDefaultPreferences } from '../../store/settings/selectors';
import useAsyncAction from './useAsyncAction';

type Props = { reset: ResetConfirm; onBack: () => void };

/** Stands between a right reset code and an account that someone else may have made. */
export default function UnconfirmedReset({ reset, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { timezone, weightUnit, volumeUnit } = useAppSelector(
    selectDefaultPreferences,
  );
  const choice = useAsyncAction((ifUnconfirmed: 'keep' | 'startEmpty') =>
    dispatch(
      resetPassword({
        ...reset,
        ifUnconfirmed,
        timezone,
        weightUnit,
        volumeUnit,
      }),
    ),
  );
  const startEmpty = async (): Promise<void> => {
    const sure = await ask({
      title: t('account.unconfirmed.question'),
      message: t('account.unconfirmed.warning'),
      yes: t('account.unconfirmed.yes'),
      destructive: true,
    });
    if (sure) choice.start('startEmpty');
  };
  return (
    <Card title={t('account.unconfirmed.title')}>
      <ThemedText>
        {t('account.unconfirmed.intro', { email: reset.email })}
      </ThemedText>
      <Notice tone="error" message={choice.problem}>
        <Button
          kind="link"
          label={t('account.unconfirmed.back')}
          onPress={onBack}
        />
      </Notice>
      <Button
        label={t('account.unconfirmed.keep')}
        disabled={choice.busy}
        onPress={() => choice.start('keep')}
      />
      <Button
        kind="secondary"
        label={t('account.unconfirmed.startEmpty')}
        disabled={choice.busy}
        onPress={startEmpty}
      />
    </Card>
  );
}
