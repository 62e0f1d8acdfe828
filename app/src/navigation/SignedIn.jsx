import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { StatusBar } from 'react-native';
import { useApi } from '../api/queries';
import Slot from '../components/common/Slot';
import { FamilyProvider } from '../hooks/useFamily';
import { useText } from '../hooks/useText';
import BootScreen from '../screens/auth/BootScreen';
import { colors } from '../styles/tokens';
import { leavingInPlace } from './leavingInPlace';
import { allScreens, navigationRef, openWaitingLink } from './links';
import { routeScreen } from './routeScreen';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator();
const OPTIONS = { headerShown: false };
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const NO_TITLE = { enabled: false };

const idOf = ({ params }) => params?.id;

const stackScreens = () =>
  Object.entries(allScreens())
    .filter(([, screen]) => !screen.tab)
    .map(([name, screen]) => (
      <Stack.Screen key={name} name={name} getId={idOf} component={routeScreen(screen)} />
    ));

const SignedIn = () => {
  const { isRtl } = useText();
  const { data, error, isFetching, refetch } = useApi('/me');
  const [screens] = useState(stackScreens);
  if (!data) return <BootScreen error={!isFetching && error} onRetry={refetch} />;
  return (
    <FamilyProvider me={data}>
      <StatusBar barStyle="dark-content" />
      <NavigationContainer
        ref={navigationRef}
        theme={THEME}
        direction={isRtl ? 'rtl' : 'ltr'}
        documentTitle={NO_TITLE}
        onReady={openWaitingLink}
      >
        <Stack.Navigator screenOptions={OPTIONS} UNSTABLE_router={leavingInPlace}>
          <Stack.Screen name="Tabs" component={Tabs} />
          {screens}
        </Stack.Navigator>
      </NavigationContainer>
      <Slot name="overApp" />
    </FamilyProvider>
  );
};

export default SignedIn;
