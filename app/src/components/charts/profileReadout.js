import {formatNumber} from '../../i18n/formatters.js';
import {i18n} from '../../i18n/index.js';

/** The values at `cursorShare` of the race, or an overview while it is null, as `{label, value}`. */
export function buildProfileReadout(profile, cursorShare, {formatDistance, formatElevation}) {
  const point = profile.getPointAt((cursorShare ?? 0) * profile.distanceM);
  const values =
    cursorShare === null
      ? {
          start: formatElevation(point.elevationM),
          lowest: formatElevation(profile.minElevationM),
          highest: formatElevation(profile.maxElevationM),
        }
      : {
          distance: formatDistance(point.distanceM),
          elevation: formatElevation(point.elevationM),
          grade: i18n.t('races.percent', {value: formatNumber(point.gradePct).replace('-', '−')}),
        };
  return Object.entries(values).map(([name, value]) => ({
    label: i18n.t(`races.profile.${name}`),
    value,
  }));
}
