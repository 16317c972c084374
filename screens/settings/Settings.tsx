import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Page from '../../components/Page';
import ThemedText from '../../components/ThemedText';
import useBelowFold from '../../components/useBelowFold';
import { readAppVersion } from '../../store/account/commands';
import { useAppDispatch, useAppSelector, useRefresh } from '../../store/hooks';
import { selectUser } from '../../store/account/selectors';
import { selectWaterEnabled } from '../../store/water/selectors';
import useTheme from '../../styles/useTheme';
import ConfirmEmailCard from '../account/ConfirmEmailCard';
import LeaveCard from '../account/LeaveCard';
import useAppNavigation from '../useAppNavigation';
import WaterSettings from '../water/WaterSettings';
import DeviceCard from './DeviceCard';
import PremiumCard from './PremiumCard';
import RemindersCard from './RemindersCard';
import UnitRow from './UnitRow';

function LastCards(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return (
    <>
      <DeviceCard />
      <PremiumCard />
      <Card flush>
        <ListRow
          chevron
          glyph="message-text-outline"
          color={colors.fill.orange}
          title={t('settings.feedback.open')}
          onPress={() => navigation.navigate('Feedback')}
        />
      </Card>
      <LeaveCard />
      <ThemedText variant="footnote">
        {t('settings.version', { version: dispatch(readAppVersion()) })}
      </ThemedText>
    </>
  );
}

export default function Settings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const email = useAppSelector(selectUser)?.email ?? '';
  const waterEnabled = useAppSelector(selectWaterEnabled);
  const belowFold = useBelowFold();
  return (
    <Page refresh={useRefresh()}>
      <Card flush>
        <ListRow
          chevron
          glyph="account"
          title={t('settings.account')}
          detail={email}
          name={t('settings.accountOf', { email })}
          onPress={() => navigation.navigate('Account')}
        />
      </Card>
      <ConfirmEmailCard />
      <Card flush title={t('settings.units.title')}>
        <UnitRow setting="weightUnit" />
        {waterEnabled && <UnitRow setting="volumeUnit" />}
      </Card>
      <WaterSettings />
      <RemindersCard />
      {belowFold && <LastCards />}
    </Page>
  );
}
