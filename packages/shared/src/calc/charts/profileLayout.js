import {countAxisTicks, listQuantityTicks} from './axisTicks.js';
import {buildProfileGeometry} from './profileGeometry.js';

export const PIN_SIZE = 20;
const PIN_SPACING = PIN_SIZE + 1;
const MAX_PIN_LABEL_LENGTH = 2;
const TICK_SPACING = {distance: 50, elevation: 28};

/** Gives each pin a `pinX` as near to its `x` as its neighbours allow. Thins them if they cannot all fit. */
function spreadPins(markers, width) {
  const stride = Math.ceil(markers.length / Math.floor(width / PIN_SPACING));
  const pins = markers.filter((marker, index) => index % stride === 0).map(marker => ({...marker}));
  pins.reduce((minX, pin) => (pin.pinX = Math.max(pin.x, minX)) + PIN_SPACING, PIN_SIZE / 2);
  pins.reduceRight(
    (maxX, pin) => (pin.pinX = Math.min(pin.pinX, maxX)) - PIN_SPACING,
    width - PIN_SIZE / 2,
  );
  return pins;
}

/** The geometry, markers, pins and ticks of an elevation chart, in points from the top left corner of the plot. */
export function buildProfileLayout({profile, markers, units, width, height}) {
  const hasPin = ({label}) => label != null && String(label).length <= MAX_PIN_LABEL_LENGTH;
  const paddingTop = markers.some(hasPin) ? PIN_SIZE + 12 : 10;
  const geometry = buildProfileGeometry(profile, {width, height, paddingTop});
  const locateDistance = distanceM => ({
    x: geometry.getX(distanceM),
    y: geometry.getY(profile.getPointAt(distanceM).elevationM),
  });
  const locatedMarkers = markers
    .map(marker => ({label: marker.label, ...locateDistance(marker.distanceM)}))
    .sort((left, right) => left.x - right.x);

  return {
    ...geometry,
    width,
    height,
    locateDistance,
    markers: locatedMarkers,
    pins: spreadPins(locatedMarkers.filter(hasPin), width),
    distanceTicks: listQuantityTicks({
      quantity: 'distance',
      units,
      maximum: profile.distanceM,
      maxCount: countAxisTicks(width, TICK_SPACING.distance),
      getOffset: geometry.getX,
    }),
    elevationTicks: listQuantityTicks({
      quantity: 'elevation',
      units,
      minimum: geometry.floorM,
      maximum: geometry.ceilingM,
      maxCount: countAxisTicks(height - paddingTop, TICK_SPACING.elevation),
      getOffset: geometry.getY,
    }),
  };
}
