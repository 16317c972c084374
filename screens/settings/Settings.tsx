import type { ReactNode } from 'react';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Page from '../../components/Page';
import ThemedText from '../../components/ThemedText';
import { readAppVersion } from '../../store/account/commands';
import { useAppDispatch, useAppSelector, useRefresh } from '../../store/hooks';
import { selectUser } from '../../store/account/selectors';
import useTheme from '../../styles/useTheme';
import ConfirmEmailCard from '../account/ConfirmEmailCard';
import LeaveCard from '../account/LeaveCard';
import useAppNavigation from '../useAppNavigation';
import WaterSettings from '../water/WaterSettings';
import SettingSegments from './SettingSegments';
import PremiumCard from './PremiumCard';

export default function Settings(): ReactNode {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const email = useAppSelector(selectUser)?.email;
  return (
    <Page refresh={useRefresh()}>
      <Card flush>
        <ListRow
          chevron
          glyph="account"
          title="Account"
          detail={email}
          name={`Account, ${email}`}
          onPress={() => navigation.navigate('Account')}
        />
      </Card>
      <ConfirmEmailCard />
      <Card title="Units">
        <SettingSegments setting="weightUnit" label="Weight unit" />
        <SettingSegments setting="volumeUnit" label="Drink unit" />
      </Card>
      <WaterSettings />
      <Card title="Reminders">
        <SettingSegments setting="reminderSound" label="Reminder sound" />
      </Card>
      <PremiumCard />
      <Card flush>
        <ListRow
          chevron
          glyph="message-text-outline"
          color={colors.fill.orange}
          title="Send feedback"
          onPress={() => navigation.navigate('Feedback')}
        />
      </Card>
      <LeaveCard />
      <ThemedText variant="footnote">
        Meal Reminder {dispatch(readAppVersion())}
      </ThemedText>
    </Page>
  );
}
