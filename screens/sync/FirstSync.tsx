import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import Spinner from '../../components/Spinner';
import { useAppDispatch, useAppSelector, useRefresh } from '../../store/hooks';
import { signOut } from '../../store/account/commands';
import { faultText } from '../../utils/errorText';

/** Holds the app back until the account is here, so that nothing is edited on top of defaults. */
export default function FirstSync(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const received = useAppSelector(({ sync }) => sync.received);
  const trouble = useAppSelector(({ sync }) => sync.trouble);
  const { refreshing, onRefresh } = useRefresh();
  const progress =
    received > 0
      ? t('sync.first.received', { count: received })
      : t('sync.first.asking');
  return (
    <Page bare>
      <EmptyState
        level={1}
        glyph="cloud-download-outline"
        title={t('sync.first.title')}
        message={progress}
      >
        {trouble ? (
          <>
            <Notice
              tone="warning"
              message={t('sync.first.stopped', {
                problem: faultText(trouble.fault),
              })}
            />
            <Button
              label={t('common.tryAgain')}
              busy={refreshing}
              onPress={onRefresh}
            />
            <Button
              kind="link"
              label={t('account.signOut')}
              onPress={() => dispatch(signOut())}
            />
          </>
        ) : (
          <Spinner name={t('sync.first.busy')} />
        )}
      </EmptyState>
    </Page>
  );
}
