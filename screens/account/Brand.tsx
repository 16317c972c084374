import type { ReactNode } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import icon from '../../assets/icon.png';
import { colors, layout, space, text } from '../../styles/theme';

const styles = StyleSheet.create({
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

export default function Brand(): ReactNode {
  return (
    <View style={styles.card}>
      <Image aria-hidden source={icon} style={styles.icon} />
      <Text role="heading" aria-level={1} style={styles.name}>
        Meal Reminder
      </Text>
      <Text style={styles.line}>
        Eat on time.{'\n'}Track your weight and water.
      </Text>
    </View>
  );
}
