import type { ReactNode } from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import Spinner from '../../components/Spinner';
import { useAppDispatch, useAppSelector, useRefresh } from '../../store/hooks';
import { signOut } from '../../store/account/commands';
import counted from '../../core/data/counted';

/** Holds the app back until the account is here, so that nothing is edited on top of defaults. */
export default function FirstSync(): ReactNode {
  const dispatch = useAppDispatch();
  const received = useAppSelector(({ sync }) => sync.received);
  const trouble = useAppSelector(({ sync }) => sync.trouble);
  const { refreshing, onRefresh } = useRefresh();
  const progress =
    received > 0
      ? `${counted(received, 'entry', 'entries')} so far`
      : 'Asking the server';
  return (
    <Page bare>
      <EmptyState
        level={1}
        glyph="cloud-download-outline"
        title="Bringing your entries"
        message={progress}
      >
        {trouble ? (
          <>
            <Notice
              tone="warning"
              message={`${trouble.message} This will go on from where it stopped.`}
            />
            <Button label="Try again" busy={refreshing} onPress={onRefresh} />
            <Button
              kind="link"
              label="Sign out"
              onPress={() => dispatch(signOut())}
            />
          </>
        ) : (
          <Spinner name="Syncing" />
        )}
      </EmptyState>
    </Page>
  );
}
