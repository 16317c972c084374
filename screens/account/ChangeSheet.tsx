import type { ReactNode } from 'react';
import { Text } from 'react-native';
import Button from '../../components/Button';
import { mayDiscard } from '../../components/forms/discarding';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import { text } from '../../styles/theme';
import CredentialsForm from './CredentialsForm';

type Props = {
  title: string;
  /** What else the change does. */
  effect: string;
  username?: string;
  form: {
    submit: () => void;
    busy: boolean;
    problem: string | undefined;
    formState: { isDirty: boolean };
  };
  onClose: () => void;
  children: ReactNode;
};

/** The frame of a form that changes how the person signs in. */
export default function ChangeSheet({
  title,
  effect,
  username,
  form: { submit, busy, problem, formState },
  onClose,
  children,
}: Props): ReactNode {
  const { isDirty } = formState;
  const close = async (): Promise<void> => {
    // A change that is on its way cannot be discarded, and its answer must be seen.
    if (!busy && (await mayDiscard(isDirty))) onClose();
  };
  return (
    <Sheet title={title} onClose={close}>
      <Text style={text.body}>{effect}</Text>
      <CredentialsForm username={username} onSubmit={submit}>
        {children}
        <Notice tone="error" message={problem} />
        <Button label="Save" busy={busy} onPress={submit} />
      </CredentialsForm>
    </Sheet>
  );
}
