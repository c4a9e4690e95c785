import {RouteOutline} from '../charts/RouteOutline.jsx';
import {NearbyMap} from './NearbyMap.jsx';

/**
 * The course `line` and recorded `trail`, each `{lats, lons}`, on a plain background. With `isFollowing`
 * it shows the surroundings of `position` instead of the whole route.
 */
export function PlainMap({isFollowing, ...props}) {
  return isFollowing && props.position ? (
    <NearbyMap {...props} />
  ) : (
    <RouteOutline hasContours {...props} />
  );
}
