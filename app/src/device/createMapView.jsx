import {memo, useEffect, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {PlainMap} from '../components/map/PlainMap.jsx';
import {useTheme} from '../theme/index.js';
import {configureMapbox, getStyleUrl} from './configureMapbox.js';

const STYLE_TIMEOUT_MS = 15_000;
const FOLLOW_ZOOM_LEVEL = 14;
const CAMERA_PADDING = {paddingTop: 32, paddingRight: 32, paddingBottom: 32, paddingLeft: 32};
const EMPTY_SHAPE = {type: 'FeatureCollection', features: []};

const isDrawable = line => line?.lats.length >= 2;

function measureBounds({lats, lons}) {
  const getCorner = select =>
    [lons, lats].map(values => values.reduce((extreme, value) => select(extreme, value)));
  return {ne: getCorner(Math.max), sw: getCorner(Math.min)};
}

/** The component takes PlainMap's props, with a `line` or a `position`, and is a PlainMap until a style loads. */
export function createMapView({mapbox, accessToken}) {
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
    const {colors} = useTheme();
    const frame = [line, trail].find(isDrawable);
    const bounds = useMemo(() => frame && measureBounds(frame), [frame]);
    const coordinates = useMemo(() => position && [position.lon, position.lat], [position]);
    const isCentred = Boolean(coordinates && (isFollowing || !bounds));
    return (
      <mapbox.MapView
        style={StyleSheet.absoluteFill}
        styleURL={getStyleUrl(mapbox)}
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
          padding={CAMERA_PADDING}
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

  return function MapView({height, ...props}) {
    const {colors} = useTheme();
    const [status, setStatus] = useState('configuring');
    // Loading errors repeat for missing tiles, and a loaded style still draws the lines without them.
    const handleError = () => setStatus(current => (current === 'loaded' ? current : 'failed'));

    useEffect(() => {
      configureMapbox({mapbox, accessToken}).then(() => setStatus('loading'), handleError);
      const timer = setTimeout(handleError, STYLE_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }, []);

    return (
      <View style={{height}}>
        {(status === 'loading' || status === 'loaded') && (
          <MapboxMap
            {...props}
            onDidFinishLoadingStyle={() => setStatus('loaded')}
            onMapLoadingError={handleError}
          />
        )}
        {status !== 'loaded' && (
          <View style={{backgroundColor: colors.surfaceInverse}}>
            <PlainMap height={height} {...props} />
          </View>
        )}
      </View>
    );
  };
}
