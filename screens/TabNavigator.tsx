import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Glyph, { type GlyphName } from '../components/icons/Glyph';
import { useAppSelector } from '../store/hooks';
import { selectWaterEnabled } from '../store/water/selectors';
import { layout, SYSTEM_FONT, type Theme } from '../styles/theme';
import useTheme from '../styles/useTheme';
import LaterScreen from './later/LaterScreen';
import useFollowAnswers from './reminders/useFollowAnswers';
import type { TabRoutes } from './routes';
import DeviceNotices from './sync/DeviceNotices';
import TabHeader from './TabHeader';
import TabPart from './TabPart';
import Today from './today/Today';

const Tab = createBottomTabNavigator<TabRoutes>();

const BAR_HEIGHT = 58;

/** A little over a label's mean letter, so that a long label widens its tab. */
const LETTER_WIDTH = 6.5;

const GLYPHS: Record<keyof TabRoutes, GlyphName> = {
  Today: 'silverware-fork-knife',
  Schedules: 'calendar-clock',
  WeighIns: 'scale-bathroom',
  Water: 'water',
  Settings: 'cog',
};

function optionsOf(
  title: string,
  glyph: GlyphName,
  bottomInset: number,
  { colors, text }: Theme,
): BottomTabNavigationOptions {
  return {
    title,
    header: () => (
      <TabPart>
        <TabHeader title={title} />
        <DeviceNotices />
      </TabPart>
    ),
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <Glyph name={glyph} color={color} size={24} />,
    tabBarInactiveTintColor: colors.text.muted,
    tabBarItemStyle: { minWidth: title.length * LETTER_WIDTH },
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: {
      fontFamily: SYSTEM_FONT,
      fontSize: text.small.fontSize,
      marginHorizontal: -5,
      // A browser would otherwise hold the label inside the tab's padding.
      maxWidth: '120%',
    },
    // Five labels cannot grow in a phone's width. The header shows the title at full size.
    tabBarAllowFontScaling: false,
    tabBarStyle: { height: BAR_HEIGHT + bottomInset },
  };
}

function layOutTab({ children }: { children: ReactNode }): ReactElement {
  return <TabPart style={layout.fill}>{children}</TabPart>;
}

export default function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { bottom } = useSafeAreaInsets();
  const waterEnabled = useAppSelector(selectWaterEnabled);
  useFollowAnswers();
  return (
    <Tab.Navigator
      screenLayout={layOutTab}
      screenOptions={({ route }) =>
        optionsOf(
          t(`shell.tabs.${route.name}`),
          GLYPHS[route.name],
          bottom,
          theme,
        )
      }
    >
      <Tab.Screen name="Today" component={Today} />

      <Tab.Screen name="Schedules" component={LaterScreen} />

      <Tab.Screen name="WeighIns" component={LaterScreen} />

      {waterEnabled && <Tab.Screen name="Water" component={LaterScreen} />}

      <Tab.Screen name="Settings" component={LaterScreen} />
    </Tab.Navigator>
  );
}
