import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import icon from '../../assets/icon.png';
import Heading from '../../components/Heading';
import Page from '../../components/Page';
import { useAppSelector } from '../../store/hooks';
import { colors, layout, space, text } from '../../styles/theme';

type Props = { children: ReactNode };

const styles = StyleSheet.create({
  column: {
    ...layout.stack,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
  },
  card: {
    ...layout.card,
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.s,
    paddingBottom: space.xl,
    backgroundColor: colors.fill.blue,
  },
  // The icon has the card's blue as its ground, and a margin of its own.
  icon: { width: 112, height: 112, marginBottom: -space.l },
  name: { ...text.header, color: colors.onColor, textAlign: 'center' },
  line: { ...text.body, color: colors.onColor, textAlign: 'center' },
});

/** A step of Welcome, under the app's name. It starts afresh when the last session's ending changes. */
export default function WelcomePage({ children }: Props): ReactNode {
  const ending = useAppSelector(({ session }) => session.stored?.ended?.reason);
  // A covered step would keep a typed password, and show a password manager two forms.
  if (!useIsFocused()) return null;
  return (
    <Page bare key={ending}>
      <View style={styles.column}>
        <View style={styles.card}>
          <Image aria-hidden source={icon} style={styles.icon} />
          <Heading level={1} style={styles.name}>
            Meal Reminder
          </Heading>
          <Text style={styles.line}>
            Eat on time.{'\n'}Track your weight and water.
          </Text>
        </View>
        {children}
      </View>
    </Page>
  );
}
