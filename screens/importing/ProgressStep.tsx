import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../../components/EmptyState';
import Spinner from '../../components/Spinner';
import { colors, radius, space } from '../../styles/theme';

type Props = {
  title: string;
  message: string;
  /** From 0 to 1, where it is known. */
  share?: number;
};

const styles = StyleSheet.create({
  track: {
    height: space.s,
    borderRadius: radius.round,
    backgroundColor: colors.line,
    overflow: 'hidden',
    marginBottom: space.l,
  },
  done: { height: '100%', backgroundColor: colors.fill.blue },
});

export default function ProgressStep({
  title,
  message,
  share,
}: Props): ReactNode {
  const percent = Math.round((share ?? 0) * 100);
  return (
    <EmptyState glyph="file-import-outline" title={title} message={message}>
      {share === undefined ? (
        <Spinner name={title} />
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
      )}
    </EmptyState>
  );
}
