import {memo, useEffect, useMemo, useState, useSyncExternalStore} from 'react';
import {AppState, StyleSheet, View} from 'react-native';
import {PlainMap} from '../components/map/PlainMap.jsx';
import {themes, useTheme} from '../theme/index.js';
import {STYLE_URL, configureMapbox} from './configureMapbox.js';

const STYLE_TIMEOUT_MS = 90_000;
const FOLLOW_ZOOM_LEVEL = 14;
const BOUNDS_PADDING = {paddingTop: 32, paddingRight: 32, paddingBottom: 32, paddingLeft: 32};
// Bounds are fitted inside the padding that the previous view left.
const NO_PADDING = {paddingTop: 0, paddingRight: 0, paddingBottom: 0, paddingLeft: 0};
const EMPTY_SHAPE = {type: 'FeatureCollection', features: []};

const isDrawable = line => line?.lats.length >= 2;

function measureBounds({lats, lons}) {
  const getCorner = select =>
    [lons, lats].map(values => values.reduce((extreme, value) => select(extreme, value)));
  return {ne: getCorner(Math.max), sw: getCorner(Math.min)};
}

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The component takes PlainMap's props, with a `line` or a `position`, and is a PlainMap until a style loads. */
export function createMapView({mapbox, accessToken, logger}) {
  // On Android a map without a token crashes the app.
  if (!accessToken) return PlainMap;
  const {Camera, CircleLayer, LineLayer, ShapeSource} = mapbox;

  // Memoised, because ShapeSource serialises its shape on every render. Sources stay mounted while
  // they are empty, because layers are stacked in the order in which they were added.
  const MapLine = memo(function MapLine({id, line, color}) {
    const shape = isDrawable(line)
      ? {type: 'LineString', coordinates: line.lats.map((lat, index) => [line.lons[index], lat])}
      : EMPTY_SHAPE;
    return (
      <ShapeSource id={id} shape={shape}>
        <LineLayer
          id={`${id}Line`}
          style={{lineColor: color, lineWidth: 3.5, lineCap: 'round', lineJoin: 'round'}}
        />
      </ShapeSource>
    );
  });

  function MapboxMap({line, trail, position, isFollowing, ...mapProps}) {
    // The style is light in both themes.
    const {colors} = themes.light;
    const frame = [line, trail].find(isDrawable);
    const bounds = useMemo(() => frame && measureBounds(frame), [frame]);
    const coordinates = useMemo(() => position && [position.lon, position.lat], [position]);
    const isCentred = Boolean(coordinates && (isFollowing || !bounds));
    return (
      <mapbox.MapView
        style={StyleSheet.absoluteFill}
        styleURL={STYLE_URL}
        scrollEnabled={!isCentred}
        zoomEnabled={!isCentred}
        rotateEnabled={false}
        pitchEnabled={false}
        scaleBarEnabled={false}
        // A SurfaceView ignores the rounded corners of the card.
        surfaceView={false}
        requestDisallowInterceptTouchEvent={!isCentred}
        {...mapProps}
      >
        <Camera
          {...(isCentred
            ? {centerCoordinate: coordinates, zoomLevel: FOLLOW_ZOOM_LEVEL}
            : {bounds})}
          padding={isCentred ? NO_PADDING : BOUNDS_PADDING}
          animationMode="none"
          animationDuration={0}
        />
        <MapLine id="course" line={line} color={colors.text} />
        <MapLine id="trail" line={trail} color={colors.accent} />
        <ShapeSource id="position" shape={coordinates ? {type: 'Point', coordinates} : EMPTY_SHAPE}>
          <CircleLayer
            id="positionCircle"
            style={{
              circleRadius: 7,
              circleColor: colors.accent,
              circleStrokeWidth: 2,
              circleStrokeColor: colors.surface,
            }}
          />
        </ShapeSource>
      </mapbox.MapView>
    );
  }

  // A loading error is ignored: iOS also reports those that leave a usable map, and Android reports none.
  function RetryingMap({height, ...props}) {
    const {colors} = useTheme();
    const [status, setStatus] = useState('configuring');
    const [attemptIndex, setAttemptIndex] = useState(0);

    useEffect(() => {
      configureMapbox({mapbox, accessToken}).then(
        () => setStatus('loading'),
        logger.createErrorHandler('map:configure'),
      );
    }, []);

    useEffect(() => {
      if (status !== 'loading') return;
      const timer = setInterval(() => setAttemptIndex(index => index + 1), STYLE_TIMEOUT_MS);
      return () => clearInterval(timer);
    }, [status]);

    return (
      <View style={{height}}>
        {status !== 'configuring' && (
          <MapboxMap
            key={attemptIndex}
            {...props}
            onDidFinishLoadingStyle={() => setStatus('loaded')}
          />
        )}
        {status !== 'loaded' && (
          <View style={{backgroundColor: colors.surfaceInverse}}>
            <PlainMap height={height} {...props} />
          </View>
        )}
      </View>
    );
  }

  // Unmounting in the background frees the map's memory, and each return loads the style afresh.
  return function MapView(props) {
    const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
    return appState === 'background' ? <PlainMap {...props} /> : <RetryingMap {...props} />;
  };
}
