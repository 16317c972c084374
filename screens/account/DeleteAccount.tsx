import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ask } from '../../components/ask';
import Card from '../../components/Card';
import SaveButton from '../../components/forms/SaveButton';
import useSavingForm from '../../components/forms/useSavingForm';
import Glyph from '../../components/icons/Glyph';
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

const WHAT_GOES = [
  ['scale-bathroom', 'weighIns'],
  ['water', 'drinks'],
  ['calendar-clock', 'meals'],
  ['account', 'profile'],
] as const;

const styles = StyleSheet.create({
  list: { gap: space.m },
  item: { flex: 1 },
});

export default function DeleteAccount(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { id, email = '' } = useAppSelector(selectUser) ?? {};
  const form = useSavingForm({
    schema: deleteAccountSchema,
    initial: { password: '' },
    // A password manager may fill the field unasked, so the password alone does not show intent.
    save: async ({ password }) => {
      const sure = await ask({
        title: t('account.deletion.question'),
        message: t('account.deletion.warning', { email }),
        yes: t('common.delete'),
        destructive: true,
      });
      if (sure) await dispatch(deleteAccount(id, password));
    },
  });
  return (
    <Page>
      <Card title={t('account.deletion.whatGoes')}>
        <View style={styles.list}>
          {WHAT_GOES.map(([glyph, kind]) => (
            <View key={glyph} style={layout.row}>
              <Glyph name={glyph} color={colors.text.muted} />
              <ThemedText style={styles.item}>
                {t(`account.deletion.goes.${kind}`)}
              </ThemedText>
            </View>
          ))}
        </View>
        <ThemedText variant="muted">{t('account.deletion.when')}</ThemedText>
        <ExportButton />
      </Card>
      <Card title={t('account.deletion.confirmItIsYou')}>
        <CredentialsForm username={email} onSubmit={form.submit}>
          <PasswordField form={form} name="password" />
          <SaveButton
            form={form}
            kind="danger"
            label={t('account.deletion.action')}
          />
        </CredentialsForm>
      </Card>
    </Page>
  );
}
