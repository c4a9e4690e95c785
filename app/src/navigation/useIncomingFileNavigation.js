import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useIncomingFiles, useWaitingDelivery} from '../data/incomingFiles/useIncomingFiles.js';

/** Opens each delivery of files above the current screen, which keeps what was typed there. */
export function useIncomingFileNavigation() {
  const navigation = useNavigation();
  const {markPresented} = useIncomingFiles();
  const deliveryId = useWaitingDelivery()?.id;
  useEffect(() => {
    if (!deliveryId) return;
    markPresented(deliveryId);
    navigation.push('OpenFile', {deliveryId});
  }, [deliveryId, markPresented, navigation]);
}
