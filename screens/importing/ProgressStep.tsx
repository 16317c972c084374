import type { ReactNode } from 'react';
import EmptyState from '../../components/EmptyState';
import ProgressBar from '../../components/ProgressBar';
import Spinner from '../../components/Spinner';
import useTheme from '../../styles/useTheme';

type Props = {
  title: string;
  message: string;
  /** From 0 to 1, where it is known. */
  share?: number;
};

export default function ProgressStep({
  title,
  message,
  share,
}: Props): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round((share ?? 0) * 100);
  return (
    <EmptyState glyph="file-import-outline" title={title} message={message}>
      {share === undefined ? (
        <Spinner name={title} />
      ) : (
        <ProgressBar name={title} percent={percent} color={colors.fill.blue} />
      )}
    </EmptyState>
  );
}
