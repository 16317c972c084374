import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AskHost } from '../components/ask';
import Spinner from '../components/Spinner';
import ToastHost from '../components/ToastHost';
import { useAppSelector } from '../store/hooks';
import {
  selectAccountKey,
  selectPhase,
  type Phase,
} from '../store/account/selectors';
import useTheme from '../styles/useTheme';
import Welcome from './account/Welcome';
import StorageProblem from './StorageProblem';
import RootNavigator from './RootNavigator';
import EarlierAccountOffer from './sync/EarlierAccountOffer';
import FirstSync from './sync/FirstSync';
import ReminderHost from './reminders/ReminderHost';

function Opening(): ReactNode {
  const { t } = useTranslation();
  return <Spinner name={t('shell.opening')} />;
}

function screensOf(phase: Phase): ReactNode {
  if (phase === 'opening') return <Opening />;
  if (phase === 'blocked') return <StorageProblem />;
  if (phase === 'signedOut') return <Welcome />;
  if (phase === 'firstSync') return <FirstSync />;
  return (
    <>
      <ReminderHost />
      <RootNavigator />
      <EarlierAccountOffer />
    </>
  );
}

/** Shows the screens that the session allows. Nothing on screen outlives a change of account. */
export default function Gate(): ReactNode {
  const { surfaces } = useTheme();
  const phase = useAppSelector(selectPhase);
  const accountKey = useAppSelector(selectAccountKey);
  return (
    <View key={accountKey} role="main" style={surfaces.screen}>
      {screensOf(phase)}
      <ToastHost />
      <AskHost />
    </View>
  );
}
