import {useCallback} from 'react';
import {placesEndpoints} from '@ridgepace/shared';
import {useRuntime} from '../contexts.js';
import {useAsyncValue} from '../useAsyncValue.js';
import {useDebouncedValue} from '../useDebouncedValue.js';

const MIN_TEXT_LENGTH = 2;

/**
 * Returns `{status, places}`; `status` is 'idle', 'searching', 'ready' or 'unavailable'. Places near the
 * start of `course`, if there is one, come first.
 */
export function usePlaceSearch(typedText, course) {
  const {api} = useRuntime();
  const text = typedText.trim();
  const debouncedText = useDebouncedValue(text);
  const lat = course?.lats[0];
  const lon = course?.lons[0];

  const {value, error, isLoading} = useAsyncValue(
    useCallback(
      () =>
        debouncedText.length < MIN_TEXT_LENGTH
          ? null
          : api.callEndpoint(placesEndpoints.searchPlaces, {
              query: {text: debouncedText, lat, lon},
            }),
      [api, debouncedText, lat, lon],
    ),
  );
  if (text.length < MIN_TEXT_LENGTH) return {status: 'idle', places: []};
  const places = value?.places ?? [];
  if (isLoading || text !== debouncedText) return {status: 'searching', places};
  return {status: error ? 'unavailable' : 'ready', places};
}
