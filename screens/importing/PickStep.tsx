import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import useTheme from '../../styles/useTheme';
import type { StepProps } from './useImportFlow';

export default function PickStep({ step, pick }: StepProps<'pick'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <Notice
        tone="error"
        message={
          step.refusal && t('importing.pick.refused', { refusal: step.refusal })
        }
      />
      <EmptyState
        glyph="file-import-outline"
        title={t('importing.pick.title')}
        message={t('importing.pick.message')}
      >
        <Button
          label={t('importing.pick.choose')}
          glyph="folder-open-outline"
          onPress={pick}
        />
      </EmptyState>
      <Card title={t('importing.pick.sources')} flush>
        <ListRow
          glyph="cellphone"
          color={colors.fill.purple}
          title={t('importing.pick.app')}
          detail={t('importing.pick.appDetail')}
        />
        <ListRow
          glyph="table"
          color={colors.fill.green}
          title={t('importing.pick.sheet')}
          detail={t('importing.pick.sheetDetail')}
        />
      </Card>
    </>
  );
}
