import {HOUR_S, classifyTerrain} from '../core/index.js';

// Lower quartile, median and upper quartile of what finishers trained; see docs/calculations/readiness.md.
// `gainShares` is the weekly gain as a share of the race's.
// prettier-ignore
const RACE_GROUPS = [
  {code: 'from130', minKm: 130, weekHours: [6.7, 8.7, 15], dayHours: [5.3, 10.3, 13.3], gainShares: [0.27, 0.33, 0.61]},
  {code: 'from70', minKm: 70, weekHours: [5.2, 6.7, 8.4], dayHours: [4.8, 6.4, 9.5], gainShares: [0.33, 0.47, 0.59]},
  {code: 'from45', minKm: 45, weekHours: [4.7, 6.5, 8.2], dayHours: [3.7, 4.9, 7.6], gainShares: [0.46, 0.62, 0.82]},
  {code: 'trail', minKm: 20, isRoad: false, weekHours: [3.9, 4.9, 6.8], dayHours: [2.7, 3.9, 5.4], gainShares: [0.56, 0.85, 1.21]},
  {code: 'marathon', minKm: 40, isRoad: true, weekHours: [4, 5.5, 7.1], dayHours: [2.7, 3.4, 5]},
];

/**
 * `{groupCode, figures}` for the finishers of races like `race`, or null if there are no such data. A figure
 * is `{name, minimum, median, upperQuartile}`, where `minimum` is the lower quartile.
 */
export function getFinisherTraining(race) {
  const isMountain = classifyTerrain(race) === 'mountain';
  const isRoadRace = race.type === 'road' && !isMountain;
  const group = RACE_GROUPS.find(
    ({minKm, isRoad = isRoadRace}) => race.distanceM >= minKm * 1000 && isRoad === isRoadRace,
  );
  if (!group) return null;
  function buildFigure(name, quartiles, scale) {
    const [minimum, median, upperQuartile] = quartiles.map(value => Math.round(value * scale));
    return {name, minimum, median, upperQuartile};
  }
  const figures = [
    buildFigure('weekS', group.weekHours, HOUR_S),
    buildFigure('longestDayS', group.dayHours, HOUR_S),
    isMountain && buildFigure('weekGainM', group.gainShares, race.elevGainM),
  ];
  return {groupCode: group.code, figures: figures.filter(Boolean)};
}
