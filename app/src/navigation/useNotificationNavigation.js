import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useServices} from '../data/contexts.js';

/** Opens `data.route`, with the rest of `data` as its params, when a notification is pressed. */
export function useNotificationNavigation() {
  const {notificationScheduler} = useServices();
  const navigation = useNavigation();

  useEffect(
    () =>
      notificationScheduler.subscribeToPresses(({route, ...params}) => {
        if (!route) return;
        const isStackRoute = navigation.getState().routeNames.includes(route);
        if (isStackRoute) navigation.navigate(route, params, {pop: true});
        else navigation.navigate('Tabs', {screen: route, params}, {pop: true});
      }),
    [notificationScheduler, navigation],
  );
}
