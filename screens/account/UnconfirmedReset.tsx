import type { ReactNode } from 'react';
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
      title: 'Delete this account and start empty?',
      message:
        'All its entries are deleted from the server and from its devices. This cannot be undone.',
      yes: 'Delete and start empty',
      destructive: true,
    });
    if (sure) choice.start('startEmpty');
  };
  return (
    <Card title="Is this your account?">
      <ThemedText>
        Nobody has confirmed {reset.email}, and this device is new to its
        account. If you did not make the account, someone else typed your
        address, and the entries in it are theirs.
      </ThemedText>
      <Notice tone="error" message={choice.problem}>
        <Button kind="link" label="Back to the code" onPress={onBack} />
      </Notice>
      <Button
        label="It is mine, keep my entries"
        disabled={choice.busy}
        onPress={() => choice.start('keep')}
      />
      <Button
        kind="secondary"
        label="It is not mine, start empty"
        disabled={choice.busy}
        onPress={startEmpty}
      />
    </Card>
  );
}
