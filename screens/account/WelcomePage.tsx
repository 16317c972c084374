import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import icon from '../../assets/adaptive-icon.png';
import Heading from '../../components/Heading';
import Page from '../../components/Page';
import ThemedText from '../../components/ThemedText';
import { useAppSelector } from '../../store/hooks';
import { layout, space } from '../../styles/theme';
import { themedStyles } from '../../styles/useTheme';

type Props = { children: ReactNode };

const useStyles = themedStyles(({ colors, surfaces }) => ({
  column: {
    ...layout.stack,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
  },
  card: {
    ...surfaces.card,
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.s,
    paddingBottom: space.xl,
    backgroundColor: colors.fill.blue,
  },
  // The icon has a wide, clear margin of its own.
  icon: { width: 152, height: 152, marginTop: -20, marginBottom: -36 },
  centred: { textAlign: 'center' },
}));

/** A step of Welcome, under the app's name. It starts afresh when the last session's ending changes. */
export default function WelcomePage({ children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const ending = useAppSelector(({ session }) => session.stored?.ended?.reason);
  // A covered step would keep a typed password, and show a password manager two forms.
  if (!useIsFocused()) return null;
  return (
    <Page bare key={ending}>
      <View style={styles.column}>
        <View style={styles.card}>
          <Image aria-hidden source={icon} style={styles.icon} />
          <Heading
            level={1}
            variant="header"
            tone="onColor"
            style={styles.centred}
          >
            {t('account.welcome.appName')}
          </Heading>
          <ThemedText tone="onColor" style={styles.centred}>
            {t('account.welcome.motto')}
          </ThemedText>
        </View>
        {children}
      </View>
    </Page>
  );
}
