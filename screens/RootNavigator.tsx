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
import BackButton from './BackButton';
import { usePreloading } from './later/loading';
import LaterScreen from './later/LaterScreen';
import type { StackRoutes } from './routes';
import useNavigationTheme from './useNavigationTheme';
import TabNavigator from './TabNavigator';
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
  usePreloading();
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
          component={LaterScreen}
          options={({ route }) =>
            route.params?.id ? {} : { title: t('shell.screens.newSchedule') }
          }
        />
        <Stack.Screen name="Progress" component={LaterScreen} />
        <Stack.Screen name="CloudSync" component={LaterScreen} />
        {waterEnabled && (
          <>
            <Stack.Screen name="DrinkSizes" component={LaterScreen} />
            <Stack.Screen name="WaterHistory" component={LaterScreen} />
          </>
        )}
        <Stack.Screen name="Account" component={LaterScreen} />
        <Stack.Screen name="DeleteAccount" component={LaterScreen} />
        <Stack.Screen name="ReminderCheck" component={LaterScreen} />
        <Stack.Screen name="Feedback" component={LaterScreen} />
        <Stack.Screen name="Paywall" component={LaterScreen} />
        <Stack.Screen name="Import" component={LaterScreen} />
      </Stack.Navigator>
      <TodaysWeighInHost />
    </NavigationContainer>
  );
}
