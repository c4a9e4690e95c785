import {
  UNIT_SYMBOLS,
  buildProfileGeometry,
  formatNumber,
  listQuantityTicks,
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

/** Draws the elevation profile of `course` into `svg`, at its current size. */
export function drawProfile(svg, {race, course, stations, progressM, units}) {
  const profile = createElevationProfile({race, course});
  const size = svg.getBoundingClientRect();
  const width = size.width - AXIS_WIDTH;
  const height = size.height - AXIS_HEIGHT;
  if (width <= 0) return;
  const geometry = buildProfileGeometry(profile, {width, height, paddingTop: 8});
  const {getX, getY} = geometry;
  const progressX = getX(progressM ?? 0);

  const elevationAxis = listQuantityTicks({
    quantity: 'elevation',
    units,
    minimum: geometry.floorM,
    maximum: geometry.ceilingM,
    maxCount: 4,
    getOffset: getY,
  }).flatMap(({value, offset}) => [
    createShape('path', {class: 'grid-line', d: `M0 ${offset}H${width}`}),
    createShape('text', {x: -6, y: offset + 4, 'text-anchor': 'end'}, formatNumber(value)),
  ]);
  const distanceAxis = listQuantityTicks({
    quantity: 'distance',
    units,
    maximum: profile.distanceM,
    maxCount: width / MIN_TICK_SPACING,
    getOffset: getX,
  }).map(({value, offset}, index) =>
    createShape(
      'text',
      {
        x: offset,
        y: height + 17,
        'text-anchor': offset > width - MIN_TICK_SPACING / 4 ? 'end' : 'middle',
      },
      index === 0 ? `0 ${UNIT_SYMBOLS[units].distance}` : String(value),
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
      ...stations
        .filter(station => station.number)
        .map(({distanceM}) => createDot('checkpoint', distanceM, 3.5)),
      ...(progressM === null ? [] : [createDot('runner', progressM, 8)]),
    ),
  );
}
