import {
  buildProfileGeometry,
  convertFromMetric,
  convertToMetric,
  listAxisTicks,
} from '@ridgepace/shared';
import {createElevationProfile} from './shareState.js';

const AXIS_WIDTH = 42;
const AXIS_HEIGHT = 20;
const MIN_TICK_SPACING = 48;

function createShape(tagName, attributes, ...children) {
  const element = document.createElementNS('http://www.w3.org/2000/svg', tagName);
  for (const [name, value] of Object.entries(attributes)) element.setAttribute(name, value);
  element.append(...children);
  return element;
}

/** Round values in `units` within a metric range, each as `{text, metricValue}`. */
function listTicks(metricRange, maxCount, quantity, units) {
  const [minimum, maximum] = metricRange.map(value => convertFromMetric(value, quantity, units));
  return listAxisTicks(minimum, maximum, maxCount).map(value => ({
    text: value.toLocaleString('en'),
    metricValue: convertToMetric(value, quantity, units),
  }));
}

/** Draws the elevation profile of a share with a course into `svg`, at its current size. */
export function drawProfile(svg, state, units) {
  const profile = createElevationProfile(state);
  const size = svg.getBoundingClientRect();
  const width = size.width - AXIS_WIDTH;
  const height = size.height - AXIS_HEIGHT;
  if (width <= 0) return;
  const geometry = buildProfileGeometry(profile, {width, height, paddingTop: 8});
  const {getX, getY} = geometry;
  const progressX = getX(state.position?.progressM ?? 0);

  const elevationAxis = listTicks(
    [geometry.floorM, geometry.ceilingM],
    4,
    'elevation',
    units,
  ).flatMap(({text, metricValue}) => [
    createShape('path', {class: 'grid-line', d: `M0 ${getY(metricValue)}H${width}`}),
    createShape('text', {x: -6, y: getY(metricValue) + 4, 'text-anchor': 'end'}, text),
  ]);
  const distanceAxis = listTicks(
    [0, profile.distanceM],
    width / MIN_TICK_SPACING,
    'distance',
    units,
  ).map(({text, metricValue}, index) =>
    createShape(
      'text',
      {x: getX(metricValue), y: height + 17, 'text-anchor': index === 0 ? 'start' : 'middle'},
      index === 0 ? units : text,
    ),
  );
  const createSection = (className, fromX, toX) => [
    createShape(
      'clipPath',
      {id: `clip-${className}`},
      createShape('rect', {x: fromX, width: toX - fromX, height}),
    ),
    createShape(
      'g',
      {class: className, 'clip-path': `url(#clip-${className})`},
      createShape('path', {class: 'area', d: geometry.areaPath}),
      createShape('path', {class: 'line', d: geometry.linePath}),
    ),
  ];
  const createDot = (className, distanceM, radius) =>
    createShape('circle', {
      class: className,
      cx: getX(distanceM),
      cy: getY(profile.getPointAt(distanceM).elevationM),
      r: radius,
    });

  svg.replaceChildren(
    createShape(
      'g',
      {transform: `translate(${AXIS_WIDTH})`},
      ...elevationAxis,
      ...distanceAxis,
      ...createSection('ahead', progressX, width),
      ...createSection('covered', 0, progressX),
      ...state.race.checkpoints.map(({distanceM}) => createDot('checkpoint', distanceM, 3.5)),
      ...(state.position ? [createDot('runner', state.position.progressM, 8)] : []),
    ),
  );
}
