import {
  NavigationContainer,
  type LinkingOptions,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useAppSelector } from '../store/hooks';
import { selectWaterEnabled } from '../store/water/selectors';
import { SYSTEM_FONT, type Theme } from '../styles/theme';
import useTheme from '../styles/useTheme';
import Account from './account/Account';
import DeleteAccount from './account/DeleteAccount';
import BackButton from './BackButton';
import Import from './importing/Import';
import Progress from './progress/Progress';
import ReminderCheck from './reminders/ReminderCheck';
import type { StackRoutes } from './routes';
import Feedback from './settings/Feedback';
import Paywall from './settings/Paywall';
import ScheduleEditor from './schedules/ScheduleEditor';
import CloudSync from './sync/CloudSync';
import useNavigationTheme from './useNavigationTheme';
import TabNavigator from './TabNavigator';
import DrinkSizes from './water/DrinkSizes';
import WaterHistory from './water/WaterHistory';
import TodaysWeighInHost from './weighIns/TodaysWeighInHost';

const Stack = createNativeStackNavigator<StackRoutes>();

/** A browser's Back button steps through the screens, while the address stays the same. */
const LINKING: LinkingOptions<StackRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};

const optionsIn = ({ colors, text }: Theme): NativeStackNavigationOptions => ({
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  headerStyle: { backgroundColor: colors.page },
  headerTitleStyle: { ...text.heading, fontFamily: SYSTEM_FONT },
  headerLeft: Platform.OS === 'web' ? () => <BackButton /> : undefined,
});

export default function RootNavigator(): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const waterEnabled = useAppSelector(selectWaterEnabled);
  const navigationTheme = useNavigationTheme();
  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={LINKING}
      documentTitle={{
        formatter: options => t('shell.pageTitle', { title: options?.title }),
      }}
    >
      <Stack.Navigator
        screenOptions={({ route }) => ({
          ...optionsIn(theme),
          title:
            route.name === 'Tabs'
              ? undefined
              : t(`shell.screens.${route.name}`),
        })}
      >
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          options={{ headerShown: false }}
        />
        <Stack.Screen
          name="ScheduleEditor"
          component={ScheduleEditor}
          options={({ route }) =>
            route.params?.id ? {} : { title: t('shell.screens.newSchedule') }
          }
        />
        <Stack.Screen name="Progress" component={Progress} />
        <Stack.Screen name="CloudSync" component={CloudSync} />
        {waterEnabled && (
          <>
            <Stack.Screen name="DrinkSizes" component={DrinkSizes} />
            <Stack.Screen name="WaterHistory" component={WaterHistory} />
          </>
        )}
        <Stack.Screen name="Account" component={Account} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccount} />
        <Stack.Screen name="ReminderCheck" component={ReminderCheck} />
        <Stack.Screen name="Feedback" component={Feedback} />
        <Stack.Screen name="Paywall" component={Paywall} />
        <Stack.Screen name="Import" component={Import} />
      </Stack.Navigator>
      <TodaysWeighInHost />
    </NavigationContainer>
  );
}
