import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';

import {useAudio} from '@features/audio';
import {LearnScreen} from '@features/courses';
import {DictionaryScreen} from '@features/dictionary';
import {MeScreen} from '@features/me';
import {TranslateScreen} from '@features/translate';
import type {TabParamList} from '@core/navigation';

import {FloatingTabBar} from './FloatingTabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <FloatingTabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  const stopAudio = useAudio(state => state.stopAudio);
  return (
    <Tab.Navigator
      screenListeners={{blur: stopAudio}}
      screenOptions={{headerShown: false}}
      tabBar={renderTabBar}
    >
      <Tab.Screen name="Translate" component={TranslateScreen} />
      <Tab.Screen name="Learn" component={LearnScreen} />
      <Tab.Screen name="Dictionary" component={DictionaryScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
