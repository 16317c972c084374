import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import type { Handler } from '../../components/handler';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import useTheme from '../../styles/useTheme';
import useWantsDrinks from './useWantsDrinks';

type Props = { refusal?: string; pick: Handler };

export default function PickStep({ refusal, pick }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const wantsDrinks = useWantsDrinks();
  return (
    <>
      <Notice
        tone="error"
        message={refusal && t('importing.pick.refused', { refusal })}
      />
      <EmptyState
        glyph="file-import-outline"
        title={t('importing.pick.title')}
        message={
          wantsDrinks ? t('water.files.pick') : t('importing.pick.message')
        }
      >
        <Button
          label={t('importing.pick.choose')}
          glyph="folder-open-outline"
          onPress={pick}
        />
      </EmptyState>
      <Card title={t('importing.pick.sources')} flush>
        <ListRow
          glyph="heart-outline"
          color={colors.fill.red}
          title={t('importing.pick.health')}
          detail={t('importing.pick.healthDetail')}
        />
        {!wantsDrinks && (
          <ListRow
            glyph="watch"
            color={colors.fill.blue}
            title={t('importing.pick.fitbit')}
            detail={t('importing.pick.fitbitDetail')}
          />
        )}
        {!wantsDrinks && (
          <ListRow
            glyph="cellphone"
            color={colors.fill.purple}
            title={t('importing.pick.app')}
            detail={t('importing.pick.appDetail')}
          />
        )}
        <ListRow
          glyph="table"
          color={colors.fill.green}
          title={t('importing.pick.sheet')}
          detail={
            wantsDrinks
              ? t('water.files.sheet')
              : t('importing.pick.sheetDetail')
          }
        />
        {!wantsDrinks && (
          <ListRow
            glyph="account-outline"
            color={colors.fill.blue}
            title={t('importing.pick.account')}
            detail={t('importing.pick.accountDetail')}
          />
        )}
      </Card>
    </>
  );
}
