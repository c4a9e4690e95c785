import {createContext, useContext, useEffect, useState} from 'react';
import {useStore} from 'zustand';
import {createStore} from 'zustand/vanilla';
import {useProfile} from './useProfile.js';

// `pins` holds the `{units}` of each open form of a screen.
const createPinStore = () => createStore(() => ({pins: []}));
const PinStoreContext = createContext(createPinStore());

/** Wraps one screen, with its sheets. */
export function UnitsScope({children}) {
  const [store] = useState(createPinStore);
  return <PinStoreContext value={store}>{children}</PinStoreContext>;
}

/** The units that this screen shows: the runner's, or those with which an open form began. */
export function useUnits() {
  const {units} = useProfile();
  return useStore(useContext(PinStoreContext), ({pins}) => pins[0]?.units ?? units);
}

/** Keeps the screen's units while the caller is mounted, so that a sync cannot change what typed text means. */
export function usePinnedUnits() {
  const store = useContext(PinStoreContext);
  const [pin] = useState({units: useUnits()});
  useEffect(() => {
    store.setState(({pins}) => ({pins: [...pins, pin]}));
    return () => store.setState(({pins}) => ({pins: pins.filter(other => other !== pin)}));
  }, [pin, store]);
  return pin.units;
}
