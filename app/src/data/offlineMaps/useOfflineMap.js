import {useEffect} from 'react';
import {useStore} from 'zustand';
import {useRuntime, useServices} from '../contexts.js';

/** The state and actions of a race's downloaded map. It is null without a course or a Mapbox token. */
export function useOfflineMap(race) {
  const {offlineMaps} = useRuntime();
  const {mapStore} = useServices();
  const courseId = mapStore && race.course?.id;
  const state = useStore(offlineMaps.store, states => states[courseId]);
  useEffect(() => {
    if (courseId) offlineMaps.refreshMap(courseId);
  }, [offlineMaps, courseId]);
  if (!courseId) return null;
  return {
    ...(state ?? {status: 'checking'}),
    downloadMap: () => offlineMaps.downloadMap(race),
    removeMap: () => offlineMaps.removeMap(courseId),
  };
}
