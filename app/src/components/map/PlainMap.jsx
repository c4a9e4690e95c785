import {View} from 'react-native';
import {ContourLines} from '../charts/ContourLines.jsx';
import {RouteOutline} from '../charts/RouteOutline.jsx';
import {NearbyMap} from './NearbyMap.jsx';

// Keeps the route clear of a button in a corner of the map.
const SIDE_MARGIN = 48;

/**
 * The course `line` and recorded `trail`, each `{lats, lons}`, on a plain background. With `isFollowing`
 * it shows the surroundings of `position` instead of the whole route.
 */
export function PlainMap({isFollowing, ...props}) {
  if (isFollowing && props.position) return <NearbyMap {...props} />;
  return (
    <View>
      <ContourLines />
      <View style={{marginHorizontal: SIDE_MARGIN}}>
        <RouteOutline padding={20} {...props} />
      </View>
    </View>
  );
}
