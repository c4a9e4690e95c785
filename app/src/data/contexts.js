import {createContext, useContext} from 'react';
import {useStore} from 'zustand';

export const ApplicationContext = createContext(null);
export const RuntimeContext = createContext(null);

export const useServices = () => useContext(ApplicationContext).services;
const useSession = () => useContext(ApplicationContext).session;
export const useSessionState = () => useStore(useSession().store);

/** The signed-in account's runtime. Hooks in data/ use it; screens use those hooks. */
export const useRuntime = () => useContext(RuntimeContext);
