import {PALETTE} from '@ridgepace/shared';
import {html} from './html.js';

const colors = PALETTE.light;
const MARGINS = {left: 40, bottom: 20};
const PIN_RADIUS = 9;

function renderNight({fromM, toM}, {getX, height}) {
  const [x, width] = [getX(fromM), getX(toM) - getX(fromM)];
  return html`<rect
    x="${x}"
    width="${width}"
    height="${height}"
    fill="${colors.info}"
    fill-opacity="0.14"
  />`;
}

const renderElevationTick = ({label, offset}, {width}) =>
  html`<path d="M0 ${offset}H${width}" stroke="${colors.border}" stroke-width="0.5" />
    <text x="-6" y="${offset + 4}" text-anchor="end">${label}</text>`;

const renderDistanceTick = ({label, offset}, {height}) =>
  html`<text x="${offset}" y="${height + 15}">${label}</text>`;

const renderPin = ({label, pinX, x, y}) =>
  html`<path
      d="M${pinX} ${PIN_RADIUS}L${x} ${y}"
      stroke="${colors.controlBorder}"
      stroke-width="0.75"
    />
    <circle cx="${pinX}" cy="${PIN_RADIUS}" r="${PIN_RADIUS}" fill="${colors.text}" />
    <text x="${pinX}" y="${PIN_RADIUS + 4}" fill="${colors.surface}" font-weight="700"
      >${label}</text
    >`;

/** `layout` is a `buildProfileGeometry` result with its size, `pins`, `markers` and labelled ticks. */
export function renderProfileSvg({layout, nights, description, className}) {
  const {left, bottom} = MARGINS;
  return html`<svg
    class="${className}"
    role="img"
    aria-label="${description}"
    viewBox="${-left} 0 ${layout.width + left} ${layout.height + bottom}"
    fill="${colors.textMuted}"
    text-anchor="middle"
  >
    ${nights.map(night => renderNight(night, layout))}
    ${layout.elevationTicks.map(tick => renderElevationTick(tick, layout))}
    ${layout.distanceTicks.map(tick => renderDistanceTick(tick, layout))}
    <path d="${layout.areaPath}" fill="${colors.accent}" fill-opacity="0.16" />
    <path
      d="${layout.linePath}"
      fill="none"
      stroke="${colors.accent}"
      stroke-width="2"
      stroke-linejoin="round"
    />
    ${layout.pins.map(renderPin)}
    ${layout.markers.map(({x, y}) => html`<circle cx="${x}" cy="${y}" r="2.5" fill="${colors.text}" />`)}
  </svg>`;
}
