import {StackActions, useNavigation} from '@react-navigation/native';

import type {TabParamList} from './routes';

type OpenTab = <Name extends keyof TabParamList>(
  screen: Name,
  params?: TabParamList[Name],
) => void;

/** Returns a function that closes every stacked screen and selects a tab. */
export function useOpenTab(): OpenTab {
  const navigation = useNavigation();
  return (screen, params) =>
    navigation.dispatch(StackActions.popTo('Tabs', {screen, params}));
}
