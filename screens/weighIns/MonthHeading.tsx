import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Heading from '../../components/Heading';
import ThemedText from '../../components/ThemedText';
import type { MonthLine } from '../../store/weighIns/selectors';
import { layout, space } from '../../styles/theme';
import { themedStyles } from '../../styles/useTheme';
import type { Formats } from '../../utils/formats';

type Props = { line: MonthLine; formats: Formats };

const useStyles = themedStyles(({ surfaces }) => ({
  heading: {
    ...surfaces.card,
    ...layout.wrap,
    alignItems: 'baseline',
    justifyContent: 'space-between',
    rowGap: 0,
    paddingBottom: space.m,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  words: { flexShrink: 1 },
}));

export default function MonthHeading({ line, formats }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Heading level={3} variant="strong" style={styles.words}>
        {formats.month(line.date)}
      </Heading>
      <ThemedText variant="muted" style={styles.words}>
        {t('weighIns.history.average', {
          weight: formats.weight(line.averageKg),
        })}
      </ThemedText>
    </View>
  );
}
