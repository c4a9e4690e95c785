import leaflet from 'leaflet';
import {decodeLine} from '@ridgepace/shared';
import {addMapboxTiles} from './addMapboxTiles.js';

const RUNNER_ZOOM = 14;
// A station closer than this many pixels to a numbered one is drawn as a dot, so the course stays visible.
const MIN_NUMBER_SPACING = 64;
// The bottom padding keeps the course clear of the map's buttons.
const FIT_OPTIONS = {
  paddingTopLeft: [32, 32],
  paddingBottomRight: [32, 68],
  maxZoom: 16,
  animate: false,
};

function createMarker(latLng, {className, size, text = '', zIndexOffset = 0}) {
  const html = Object.assign(document.createElement('span'), {textContent: text});
  const icon = leaflet.divIcon({className, html, iconSize: [size, size]});
  return leaflet.marker(latLng, {icon, zIndexOffset, interactive: false, keyboard: false});
}

/** The course, track and runner, on Mapbox tiles if there is a token and otherwise on a plain background. */
export function createMap(container, {course, mapboxToken}) {
  const map = leaflet.map(container, {
    center: [0, 0],
    zoom: RUNNER_ZOOM,
    minZoom: 3,
    maxZoom: 18,
    zoomSnap: 0,
    zoomControl: false,
    attributionControl: false,
    trackResize: false,
  });
  let originLon;
  // 'course' and 'runner' keep their subject in view; any gesture changes the mode to 'manual'.
  let viewMode = 'course';
  let isViewChanging = false;
  let hasTiles = false;
  let scaleControl;
  let drawnStations = [];

  /** Longitudes continue across the antimeridian. */
  function listLatLngs({lats, lons}) {
    originLon ??= lons[0];
    return lons.map((lon, index) => [lats[index], lon - 360 * Math.round((lon - originLon) / 360)]);
  }

  const addLine = (latLngs, options) =>
    leaflet.polyline(latLngs, {interactive: false, ...options}).addTo(map);
  const coursePoints = course ? listLatLngs(decodeLine(course.line)) : [];
  const courseLine = addLine(coursePoints, {className: 'course-line', weight: 2.5});
  const trackLine = addLine([], {className: 'track-line', weight: 4});
  const stationMarkers = leaflet.layerGroup().addTo(map);
  const runnerMarker = createMarker([0, 0], {
    className: 'map-runner',
    size: 22,
    zIndexOffset: 10_000,
  });

  function drawStations() {
    stationMarkers.clearLayers();
    const finish = drawnStations.at(-1);
    const numberedPoints = [];
    for (const station of [...drawnStations].sort(
      (left, right) => right.priority - left.priority,
    )) {
      const share = Math.min(1, station.distanceM / finish.distanceM);
      const latLng = coursePoints[Math.round(share * (coursePoints.length - 1))];
      const point = map.project(latLng);
      let options = {className: 'map-stop', size: 9, zIndexOffset: -1000};
      if (station === finish) options = {className: 'map-stop map-finish', size: 22};
      else if (
        station.number &&
        numberedPoints.every(other => other.distanceTo(point) >= MIN_NUMBER_SPACING)
      ) {
        numberedPoints.push(point);
        const className = `map-stop map-stop-${station.state}`;
        options = {className, size: 22, text: station.number};
      }
      createMarker(latLng, options).addTo(stationMarkers);
    }
  }

  function applyView(mode = viewMode) {
    viewMode = mode;
    const bounds = leaflet.featureGroup([courseLine, trackLine]).getBounds();
    if (mode === 'manual' || !bounds.isValid()) return;
    isViewChanging = true;
    if (mode === 'runner' && map.hasLayer(runnerMarker)) {
      map.setView(runnerMarker.getLatLng(), Math.max(RUNNER_ZOOM, map.getZoom()), {animate: false});
    } else {
      map.fitBounds(bounds, FIT_OPTIONS);
    }
    isViewChanging = false;
    if (mapboxToken && !hasTiles) addMapboxTiles(map, mapboxToken);
    hasTiles = Boolean(mapboxToken);
  }

  map.on('zoomend', drawStations);
  map.on('movestart', () => {
    if (!isViewChanging) viewMode = 'manual';
  });
  const resizeObserver = new ResizeObserver(() => {
    map.invalidateSize();
    applyView();
  });
  resizeObserver.observe(container);

  return {
    zoomIn: () => map.zoomIn(),
    zoomOut: () => map.zoomOut(),
    showCourse: () => applyView('course'),
    showRunner: () => applyView('runner'),
    /** `stations` ends with the finish. Those with a higher `priority` keep their number first. */
    setStations(stations) {
      drawnStations = course ? stations : [];
      drawStations();
    },
    drawTrack(track) {
      const latLngs = listLatLngs(track);
      trackLine.setLatLngs(latLngs);
      if (latLngs.length > 0) runnerMarker.setLatLng(latLngs.at(-1)).addTo(map);
      else runnerMarker.remove();
      applyView();
    },
    setUnits(units) {
      scaleControl?.remove();
      const isMetric = units === 'km';
      scaleControl = leaflet.control.scale({metric: isMetric, imperial: !isMetric, maxWidth: 72});
      scaleControl.addTo(map);
    },
    removeMap() {
      resizeObserver.disconnect();
      map.remove();
    },
  };
}
