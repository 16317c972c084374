import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Page from '../../components/Page';
import { showFailure } from '../../components/toast';
import { chooseForDevice } from '../../store/device/commands';
import { useAppDispatch } from '../../store/hooks';
import DeliveryCard from './DeliveryCard';
import NextRemindersCard from './NextRemindersCard';
import PausedNotice from './PausedNotice';
import PauseSheet from './PauseSheet';
import ReminderBanner from './ReminderBanner';
import ReminderCaveat from './ReminderCaveat';

/** "Will I be reminded?" */
export default function ReminderCheck(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [pausing, setPausing] = useState(false);
  useEffect(() => {
    dispatch(chooseForDevice({ caveatRead: true })).catch(showFailure);
  }, [dispatch]);
  return (
    <Page>
      <PausedNotice />
      <ReminderBanner always />
      <DeliveryCard />
      <ReminderCaveat />
      <NextRemindersCard />
      <Button
        kind="link"
        glyph="bell-off-outline"
        label={t('reminding.pause.title')}
        onPress={() => setPausing(true)}
      />
      {pausing && <PauseSheet onClose={() => setPausing(false)} />}
    </Page>
  );
}
