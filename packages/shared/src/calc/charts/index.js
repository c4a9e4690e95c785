export {listQuantityTicks} from './axisTicks.js';
export {buildHeartRateCurveInSteps, buildHeartRateLayout} from './heartRateLayout.js';
export {buildNearbyGeometry} from './nearbyGeometry.js';
export {createOutlineProjection} from './outlineProjection.js';
export {GRADE_BOUNDS_PCT, buildProfileGeometry, getGradeIndex} from './profileGeometry.js';
export {PIN_SIZE, buildProfileLayout} from './profileLayout.js';
export {buildTimeChartLayout} from './timeChartLayout.js';
export {buildTrendLayout} from './trendLayout.js';
