import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Page from '../../components/Page';
import { readAppVersion } from '../../store/account/commands';
import { useAppDispatch, useAppSelector, useRefresh } from '../../store/hooks';
import { selectUser } from '../../store/account/selectors';
import { selectSettings } from '../../store/settings/selectors';
import { colors, text } from '../../styles/theme';
import LeaveCard from '../account/LeaveCard';
import useAppNavigation from '../useAppNavigation';
import WaterSettings from '../water/WaterSettings';
import SettingSegments from './SettingSegments';
import PremiumCard from './PremiumCard';

const styles = StyleSheet.create({
  version: { ...text.muted, textAlign: 'center' },
});

export default function Settings(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const email = useAppSelector(selectUser)?.email;
  const settings = useAppSelector(selectSettings);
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
      <Card title="Units">
        <SettingSegments
          setting="weightUnit"
          label="Weight unit"
          value={settings.weightUnit}
          options={[
            { value: 'kg', label: 'kg' },
            { value: 'lb', label: 'lb' },
          ]}
        />
        <SettingSegments
          setting="volumeUnit"
          label="Drink unit"
          value={settings.volumeUnit}
          options={[
            { value: 'ml', label: 'ml' },
            { value: 'oz', label: 'oz' },
          ]}
        />
      </Card>
      <WaterSettings />
      <Card title="Reminders">
        <SettingSegments
          setting="reminderSound"
          label="Reminder sound"
          value={settings.reminderSound}
          options={[
            { value: 'default', label: 'Default' },
            { value: 'chime', label: 'Chime' },
            { value: 'silent', label: 'Silent' },
          ]}
        />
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
      <Text style={styles.version}>
        Meal Reminder {dispatch(readAppVersion())}
      </Text>
    </Page>
  );
}
