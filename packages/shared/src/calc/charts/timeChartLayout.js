import {countAxisTicks, listAxisTicks, listQuantityTicks} from './axisTicks.js';
import {buildPolylinePath} from './pathData.js';

// A race run to the minute must look level, and a flat course flat.
const MIN_TIME_SPAN_S = 240;
const MIN_ELEVATION_SPAN_M = 300;
const PROFILE_HEIGHT_SHARE = 0.6;
const PADDING = 8;
const TICK_SPACING = {distance: 56, time: 30};

function buildProfilePath(points, getX, height) {
  const knownPoints = points.filter(point => point.elevationM !== null);
  if (knownPoints.length < 2) return null;
  const elevationsM = knownPoints.map(point => point.elevationM);
  const floorM = Math.min(...elevationsM);
  const spanM = Math.max(MIN_ELEVATION_SPAN_M, Math.max(...elevationsM) - floorM);
  const getY = elevationM =>
    height - PADDING - (PROFILE_HEIGHT_SHARE * height * (elevationM - floorM)) / spanM;
  const line = knownPoints.map(point => ({x: getX(point.distanceM), y: getY(point.elevationM)}));
  return `${buildPolylinePath(line)}V${height}H0Z`;
}

/** SVG paths and ticks for the lead of `curve` over its field `referenceName`. A lead is drawn upwards. */
export function buildTimeChartLayout({curve, referenceName, units, width, height}) {
  const stride = Math.ceil(curve.length / width);
  const points = curve.filter((point, index) => index % stride === 0 || point === curve.at(-1));
  const recordedPoints = points.filter(point => point.isRecorded);
  const getLeadS = point => point[referenceName] - point.elapsedS;
  const leadsS = recordedPoints.map(getLeadS);
  const marginS = Math.max(0, MIN_TIME_SPAN_S - Math.max(...leadsS) + Math.min(...leadsS)) / 2;
  const [minS, maxS] = [Math.min(...leadsS) - marginS, Math.max(...leadsS) + marginS];
  const {distanceM: endM} = curve.at(-1);
  const getX = distanceM => (width * distanceM) / endM;
  const getY = leadS => PADDING + ((height - 2 * PADDING) * (maxS - leadS)) / (maxS - minS);
  const buildLeadPath = limitLead =>
    buildPolylinePath(
      recordedPoints.map(point => ({
        x: getX(point.distanceM),
        y: getY(limitLead(getLeadS(point))),
      })),
    );
  const closeAtZero = `V${getY(0).toFixed(1)}H0Z`;

  return {
    profilePath: buildProfilePath(points, getX, height),
    linePath: buildLeadPath(leadS => leadS),
    aheadPath: buildLeadPath(leadS => Math.max(0, leadS)) + closeAtZero,
    behindPath: buildLeadPath(leadS => Math.min(0, leadS)) + closeAtZero,
    locatePoint: point => ({x: getX(point.distanceM), y: getY(getLeadS(point))}),
    timeTicks: listAxisTicks(minS / 60, maxS / 60, height / TICK_SPACING.time).map(minutes => ({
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
