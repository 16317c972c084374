import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import GlyphCircle from '../../components/icons/GlyphCircle';
import ListRow from '../../components/ListRow';
import Page from '../../components/Page';
import ThemedText from '../../components/ThemedText';
import useBelowFold from '../../components/useBelowFold';
import useFormats from '../../context/useFormats';
import { useAppSelector, useRefresh } from '../../store/hooks';
import { selectServer, selectUser } from '../../store/account/selectors';
import { layout, space } from '../../styles/theme';
import useTheme, { themedStyles } from '../../styles/useTheme';
import SyncCards from '../sync/SyncCards';
import useAppNavigation from '../useAppNavigation';
import ChangeEmail from './ChangeEmail';
import ChangePassword from './ChangePassword';
import ConfirmEmailCard from './ConfirmEmailCard';
import Devices from './Devices';
import ExportButton from './ExportButton';
import LeaveCard from './LeaveCard';

const useStyles = themedStyles(({ colors, surfaces }) => ({
  who: { ...surfaces.card, ...layout.row, backgroundColor: colors.fill.blue },
  words: { flex: 1, gap: space.xs },
}));

export default function Account(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const user = useAppSelector(selectUser);
  const server = useAppSelector(selectServer);
  const { dateAt } = useFormats();
  const navigation = useAppNavigation();
  const refresh = useRefresh();
  const belowFold = useBelowFold();
  const [changing, setChanging] = useState<'email' | 'password'>();
  // A new password signs the other devices out, so their list starts afresh.
  const [passwordChanges, setPasswordChanges] = useState(0);
  if (!user) return null;

  const close = (): void => setChanging(undefined);
  return (
    <Page refresh={refresh}>
      <View accessible style={styles.who}>
        <GlyphCircle name="account" color={colors.fill.darkBlue} size={56} />
        <View style={styles.words}>
          <ThemedText variant="title" tone="onColor">
            {user.email}
          </ThemedText>
          <ThemedText variant="muted" tone="onColor">
            {t('account.since', { date: dateAt(user.createdAt) })}
          </ThemedText>
          <ThemedText variant="muted" tone="onColor">
            {t('account.onServer', { server: new URL(server).host })}
          </ThemedText>
        </View>
      </View>
      <ConfirmEmailCard />
      <SyncCards />
      <Card flush title={t('account.signingIn')}>
        <ListRow
          chevron
          glyph="email-outline"
          title={t('account.changeEmail.title')}
          onPress={() => setChanging('email')}
        />
        <ListRow
          chevron
          glyph="key-variant"
          color={colors.fill.purple}
          title={t('account.changePassword.title')}
          onPress={() => setChanging('password')}
        />
      </Card>
      {belowFold && (
        <>
          <Devices key={passwordChanges} />
          <Card title={t('account.export.title')}>
            <ThemedText>{t('account.export.intro')}</ThemedText>
            <ExportButton />
            <Button
              kind="secondary"
              glyph="tray-arrow-down"
              label={t('account.import.open')}
              onPress={() => navigation.navigate('Import')}
            />
          </Card>
          <LeaveCard />
        </>
      )}
      {changing === 'email' && (
        <ChangeEmail email={user.email} onClose={close} />
      )}
      {changing === 'password' && (
        <ChangePassword
          email={user.email}
          onChanged={() => setPasswordChanges(count => count + 1)}
          onClose={close}
        />
      )}
    </Page>
  );
}
