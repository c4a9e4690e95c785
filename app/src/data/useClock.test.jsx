import {act, renderHook} from '@testing-library/react-native';
import {useClockValue} from './useClock.js';
import {PauseStoreContext, createPauseStore} from './useDatabaseValue.js';

test('keeps its value while paused, and catches up when it resumes', () => {
  jest.useFakeTimers({now: 0});
  const clock = {getNowMs: () => Date.now()};
  const pauseStore = createPauseStore();
  const {result} = renderHook(() => useClockValue(clock, Number, 1000), {
    wrapper: ({children}) => <PauseStoreContext value={pauseStore}>{children}</PauseStoreContext>,
  });
  act(() => jest.advanceTimersByTime(1000));
  expect(result.current).toBe(1000);

  act(() => pauseStore.setState({isPaused: true}));
  act(() => jest.advanceTimersByTime(5500));
  expect(result.current).toBe(1000);

  act(() => pauseStore.setState({isPaused: false}));
  expect(result.current).toBe(6500);
  jest.useRealTimers();
});
