import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ask } from '../../components/ask';
import Card from '../../components/Card';
import SaveButton from '../../components/forms/SaveButton';
import useSavingForm from '../../components/forms/useSavingForm';
import Glyph, { type GlyphName } from '../../components/icons/Glyph';
import Page from '../../components/Page';
import ThemedText from '../../components/ThemedText';
import { deleteAccountSchema } from '../../core/models/account';
import { deleteAccount } from '../../store/account/commands';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/account/selectors';
import { layout, space } from '../../styles/theme';
import useTheme from '../../styles/useTheme';
import CredentialsForm from './CredentialsForm';
import ExportButton from './ExportButton';
import PasswordField from './PasswordField';

const WHAT_GOES: [GlyphName, string][] = [
  ['scale-bathroom', 'Every weigh-in, with its note'],
  ['water', 'Your drinks and their sizes'],
  ['calendar-clock', 'Schedules, meals and reminders'],
  ['account', 'Your email, settings, premium and feedback'],
];

const styles = StyleSheet.create({
  list: { gap: space.m },
  item: { flex: 1 },
});

export default function DeleteAccount(): ReactNode {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { id, email } = useAppSelector(selectUser) ?? {};
  const form = useSavingForm({
    schema: deleteAccountSchema,
    initial: { password: '' },
    // A password manager may fill the field unasked, so the password alone does not show intent.
    save: async ({ password }) => {
      const sure = await ask({
        title: 'Delete this account for good?',
        message: `${email} and all its entries cannot be brought back.`,
        yes: 'Delete',
        destructive: true,
      });
      if (sure) await dispatch(deleteAccount(id, password));
    },
  });
  return (
    <Page>
      <Card title="What goes with your account">
        <View style={styles.list}>
          {WHAT_GOES.map(([glyph, words]) => (
            <View key={glyph} style={layout.row}>
              <Glyph name={glyph} color={colors.text.muted} />
              <ThemedText style={styles.item}>{words}</ThemedText>
            </View>
          ))}
        </View>
        <ThemedText variant="muted">
          They go from the cloud and this device at once, and from your other
          devices when those next connect. You can keep a copy first.
        </ThemedText>
        <ExportButton />
      </Card>
      <Card title="Confirm it is you">
        <CredentialsForm username={email} onSubmit={form.submit}>
          <PasswordField form={form} name="password" label="Password" />
          <SaveButton form={form} kind="danger" label="Delete my account" />
        </CredentialsForm>
      </Card>
    </Page>
  );
}
