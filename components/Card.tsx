import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout, space } from '../styles/theme';
import { themedStyles } from '../styles/useTheme';
import Heading from './Heading';

type Props = {
  title?: string;
  /** Stands to the right of the title. */
  action?: ReactNode;
  /** For list rows, which reach the card's edges and bring their own padding. */
  flush?: boolean;
  children: ReactNode;
};

const useStyles = themedStyles(({ surfaces }) => ({
  card: { ...surfaces.card, padding: 0, overflow: 'hidden' },
  head: {
    ...layout.wrap,
    justifyContent: 'space-between',
    rowGap: 0,
    minHeight: 52,
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
  },
  // A long title takes a second line. The action goes beneath only where it leaves the title too little.
  title: {
    paddingVertical: space.s,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 120,
  },
  body: { ...layout.stack, padding: space.l },
  underTitle: { paddingTop: 0 },
  // Hides the hairline above a first row that has no title over it.
  rows: { marginTop: -1 },
}));

export default function Card({
  title,
  action,
  flush,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const titled = title !== undefined;
  return (
    <View style={styles.card}>
      {titled && (
        <View style={styles.head}>
          <Heading variant="title" style={styles.title}>
            {title}
          </Heading>
          {action}
        </View>
      )}
      <View
        style={
          flush
            ? !titled && styles.rows
            : [styles.body, titled && styles.underTitle]
        }
      >
        {children}
      </View>
    </View>
  );
}
