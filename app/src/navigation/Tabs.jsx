import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import Slot from '../components/common/Slot';
import { allScreens } from './links';
import { routeScreen } from './routeScreen';
import TabBar, { TAB_ICONS } from './TabBar';

const Tab = createBottomTabNavigator();
const OPTIONS = { headerShown: false };

const tabScreens = () =>
  Object.keys(TAB_ICONS).map(name => (
    <Tab.Screen key={name} name={name} component={routeScreen(allScreens()[name])} />
  ));

const Tabs = () => {
  const [screens] = useState(tabScreens);
  return (
    <>
      <Tab.Navigator screenOptions={OPTIONS} tabBar={props => <TabBar {...props} />}>
        {screens}
      </Tab.Navigator>
      <Slot name="overTabs" />
    </>
  );
};

export default Tabs;
