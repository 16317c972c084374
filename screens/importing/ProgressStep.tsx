import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ProgressBar from '../../components/ProgressBar';
import Spinner from '../../components/Spinner';
import useTheme from '../../styles/useTheme';

type Props = {
  title: string;
  message: string;
  /** From 0 to 1, where it is known. */
  share?: number;
  cancel?: () => void;
};

export default function ProgressStep({
  title,
  message,
  share,
  cancel,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const percent = Math.round((share ?? 0) * 100);
  return (
    <EmptyState glyph="file-import-outline" title={title} message={message}>
      {share === undefined ? (
        <Spinner name={title} />
      ) : (
        <ProgressBar name={title} percent={percent} color={colors.fill.blue} />
      )}
      {cancel && (
        <Button kind="secondary" label={t('common.cancel')} onPress={cancel} />
      )}
    </EmptyState>
  );
}
