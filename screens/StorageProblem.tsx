import type { ReactNode } from 'react';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Page from '../components/Page';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { openSession } from '../store/account/session';
import { colors } from '../styles/theme';

export default function StorageProblem(): ReactNode {
  const dispatch = useAppDispatch();
  const problem = useAppSelector(state => state.session.problem);
  return (
    <Page bare>
      <EmptyState
        level={1}
        glyph="database-alert-outline"
        color={colors.fill.orange}
        title="Your entries cannot be opened"
        message={problem}
      >
        <Button label="Try again" onPress={() => dispatch(openSession())} />
      </EmptyState>
    </Page>
  );
}
