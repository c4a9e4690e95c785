const configurations = new WeakMap();

/** Resolves when `mapbox` may be used. setTelemetryEnabled creates a map on Android, so it follows the token. */
export function configureMapbox({mapbox, accessToken}) {
  if (!configurations.has(mapbox)) {
    configurations.set(
      mapbox,
      mapbox.setAccessToken(accessToken).then(() => mapbox.setTelemetryEnabled(false)),
    );
  }
  return configurations.get(mapbox);
}

/** It has trails and contour lines. A downloaded map is used only by a view with the same style. */
export const STYLE_URL = 'mapbox://styles/mapbox/outdoors-v12';
