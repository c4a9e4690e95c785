import {clampNumber} from '../core/index.js';
import {countAxisTicks, listAxisTicks, listQuantityTicks} from './axisTicks.js';
import {buildPolylinePath} from './pathData.js';

// A race run to the minute must look level, and a flat course flat.
const MIN_TIME_SPAN_S = 240;
const MIN_ELEVATION_SPAN_M = 300;
const PROFILE_HEIGHT_SHARE = 0.6;
const PADDING = 8;
const TICK_SPACING = {distance: 56, time: 30};
const LABEL = {height: 16, characterWidth: 7, maxWidth: 104, spacing: 4};
const MARKER_ROW_COUNT = 2;

function buildProfilePath(points, getX, height) {
  const knownPoints = points.filter(point => point.elevationM !== null);
  if (knownPoints.length < 2) return null;
  const elevationsM = knownPoints.map(point => point.elevationM);
  const floorM = Math.min(...elevationsM);
  const spanM = Math.max(MIN_ELEVATION_SPAN_M, Math.max(...elevationsM) - floorM);
  const getY = elevationM =>
    height - PADDING - (PROFILE_HEIGHT_SHARE * height * (elevationM - floorM)) / spanM;
  const line = knownPoints.map(point => ({x: getX(point.distanceM), y: getY(point.elevationM)}));
  return `${buildPolylinePath(line)}V${height}H${line[0].x.toFixed(1)}Z`;
}

/** Adds the points at which the lead changes sign, so that each fill ends where the line crosses zero. */
const addZeroCrossings = leads =>
  leads.flatMap((to, index) => {
    const from = leads[index - 1];
    if (!(from?.leadS * to.leadS < 0)) return to;
    return [{x: from.x + ((to.x - from.x) * from.leadS) / (from.leadS - to.leadS), leadS: 0}, to];
  });

/** Gives each of `items`, in their order, the first row of `rowTops` in which its label fits, if any. */
function positionLabels(items, rowTops, width) {
  const boxes = [];
  for (const {label, x} of items.filter(item => item.label)) {
    const boxWidth = Math.min(LABEL.maxWidth, LABEL.characterWidth * (label.length + 1));
    const left = clampNumber(x - boxWidth / 2, 0, width - boxWidth);
    const isInside = (offset, box) => offset > box.left && offset < box.left + box.width;
    const [box] = rowTops
      .map(top => ({label, x, top, left, width: boxWidth}))
      .filter(candidate =>
        boxes.every(other => {
          // A marker's line runs down from its label, and must not cross another.
          if (other.top < candidate.top) return !isInside(other.x, candidate);
          if (other.top > candidate.top) return !isInside(x, other);
          return (
            Math.max(left - other.left - other.width, other.left - left - boxWidth) >= LABEL.spacing
          );
        }),
      );
    if (box) boxes.push(box);
  }
  return boxes;
}

/**
 * SVG paths, ticks and labels for the lead of `curve` over its field `referenceName`. A lead is drawn upwards.
 * `markers` are labelled above the plot and `summits` at its foot. Each is `{distanceM, label}`, and those
 * that come first take precedence.
 */
export function buildTimeChartLayout({
  curve,
  referenceName,
  markers,
  summits,
  units,
  width,
  height,
}) {
  const stride = Math.ceil(curve.length / width);
  const points = curve.filter(
    (point, index) => index % stride === 0 || point.isStation || point === curve.at(-1),
  );
  const recordedPoints = points.filter(point => point.isKnown);
  const getLeadS = point => point[referenceName] - point.elapsedS;
  const leadsS = recordedPoints.map(getLeadS);
  const marginS = Math.max(0, MIN_TIME_SPAN_S - Math.max(...leadsS) + Math.min(...leadsS)) / 2;
  const [minS, maxS] = [Math.min(...leadsS) - marginS, Math.max(...leadsS) + marginS];
  const {distanceM: endM} = curve.at(-1);
  const getX = distanceM => (width * distanceM) / endM;
  const locateItems = items => items.map(({label, distanceM}) => ({label, x: getX(distanceM)}));
  const markerRowTops = Array.from({length: MARKER_ROW_COUNT}, (_, index) => index * LABEL.height);
  const markerBoxes = positionLabels(locateItems(markers), markerRowTops, width);
  const summitBoxes = positionLabels(locateItems(summits), [height - LABEL.height], width);
  const top = Math.max(0, ...markerBoxes.map(box => box.top + LABEL.height));
  const bottom = summitBoxes[0]?.top ?? height;
  const plotHeight = bottom - top - 2 * PADDING;
  const getY = leadS => top + PADDING + (plotHeight * (maxS - leadS)) / (maxS - minS);
  const leads = addZeroCrossings(
    recordedPoints.map(point => ({x: getX(point.distanceM), leadS: getLeadS(point)})),
  );
  const buildLeadPath = limitLead =>
    buildPolylinePath(leads.map(({x, leadS}) => ({x, y: getY(limitLead(leadS))})));
  const closeAtZero = `V${getY(0).toFixed(1)}H0Z`;

  return {
    profilePath: buildProfilePath(points, getX, height),
    linePath: buildLeadPath(leadS => leadS),
    aheadPath: buildLeadPath(leadS => Math.max(0, leadS)) + closeAtZero,
    behindPath: buildLeadPath(leadS => Math.min(0, leadS)) + closeAtZero,
    labels: [...markerBoxes, ...summitBoxes].map(({x, ...box}) => box),
    markerLines: locateItems(markers).map(({x}) => {
      const box = markerBoxes.find(other => other.x === x);
      return {x, top: box ? box.top + LABEL.height : top, bottom, isLabelled: Boolean(box)};
    }),
    locatePoint: point => ({x: getX(point.distanceM), y: getY(getLeadS(point))}),
    timeTicks: listAxisTicks(minS / 60, maxS / 60, plotHeight / TICK_SPACING.time).map(minutes => ({
      differenceMinutes: -minutes,
      offset: getY(minutes * 60),
    })),
    distanceTicks: listQuantityTicks({
      quantity: 'distance',
      units,
      maximum: endM,
      maxCount: countAxisTicks(width, TICK_SPACING.distance),
      getOffset: getX,
    }),
  };
}
