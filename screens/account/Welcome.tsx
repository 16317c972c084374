import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { selectServer } from '../../store/account/selectors';
import { useAppSelector } from '../../store/hooks';
import type { WelcomeRoutes } from '../routes';
import useNavigationTheme from '../useNavigationTheme';
import ResetRequest from './ResetRequest';
import ServerForm from './ServerForm';
import SignInOrUpForm from './SignInOrUpForm';
import WelcomePage from './WelcomePage';

const Stack = createNativeStackNavigator<WelcomeRoutes>();

const inPage = ({ children }: { children: ReactNode }): ReactElement => (
  <WelcomePage>{children}</WelcomePage>
);

export default function Welcome(): ReactNode {
  const theme = useNavigationTheme();
  const hasServer = useAppSelector(selectServer) !== '';
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        initialRouteName={hasServer ? 'SignIn' : 'Server'}
        screenOptions={{
          headerShown: false,
          animation: 'none',
          gestureEnabled: false,
        }}
        screenLayout={inPage}
      >
        <Stack.Screen name="SignIn" component={SignInOrUpForm} />
        <Stack.Screen name="SignUp" component={SignInOrUpForm} />
        <Stack.Screen name="ResetPassword" component={ResetRequest} />
        <Stack.Screen name="Server" component={ServerForm} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
