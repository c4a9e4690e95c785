import {useCallback, useContext, useEffect, useEffectEvent, useState} from 'react';
import {useStore} from 'zustand';
import {ApplicationContext, useRuntime} from '../contexts.js';
import {useAsyncValue} from '../useAsyncValue.js';

export const useIncomingFiles = () => useContext(ApplicationContext).incomingFiles;

/** The oldest delivery that has no screen yet, or undefined. */
export const useWaitingDelivery = () =>
  useStore(useIncomingFiles().store, ({deliveries}) =>
    deliveries.find(({isPresented}) => !isPresented),
  );

/** `purpose` is 'course', 'activity', or null if the file does not say or `isLoading`. */
export function useDelivery(id) {
  const {store, detectPurpose, consumeDelivery} = useIncomingFiles();
  const {importFiles} = useRuntime().sources.files;
  // Kept, because the delivery is consumed while its screen is still visible.
  const [fileName] = useState(
    () => store.getState().deliveries.find(other => other.id === id).files[0].name,
  );
  const {value, isLoading, error} = useAsyncValue(
    useCallback(() => detectPurpose(id), [detectPurpose, id]),
  );
  return {
    fileName,
    purpose: value,
    isLoading,
    error,
    importActivities: () => consumeDelivery(id, importFiles),
    discardFiles: () => consumeDelivery(id),
  };
}

/** Calls the asynchronous `readFile(file)` once with the file of the delivery `id`, if there is one. */
export function useDeliveredFile(id, readFile) {
  const {consumeDelivery} = useIncomingFiles();
  const handleFile = useEffectEvent(readFile);
  useEffect(() => void consumeDelivery(id, ([file]) => handleFile(file)), [consumeDelivery, id]);
}
