import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Maximize from 'lucide-react-native/icons/maximize';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useServices} from '../../data/contexts.js';
import {useRecordedTrail} from '../../data/live/recorder/useRecording.js';
import {defineStyles} from '../../theme/index.js';
import {IconButton, RidgeArtwork} from '../index.js';

/** A HeroCard's artwork. The runner's choice of view lasts until `prefersFollowing` changes. */
export function RecordingMap({line, position, prefersFollowing, height = 190}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {MapView} = useServices();
  const trail = useRecordedTrail();
  const [view, setView] = useState({prefersFollowing, isFollowing: prefersFollowing});
  if (view.prefersFollowing !== prefersFollowing)
    setView({prefersFollowing, isFollowing: prefersFollowing});
  const {isFollowing} = view;
  if (!line && !position) return <RidgeArtwork height={height} />;
  return (
    <View>
      <MapView {...{line, trail, position, isFollowing, height}} />
      {position && (
        <View style={styles.control}>
          <IconButton
            variant="secondary"
            icon={isFollowing ? Maximize : LocateFixed}
            label={t(isFollowing ? 'live.map.showAll' : 'live.map.showNearby')}
            onPress={() => setView({prefersFollowing, isFollowing: !isFollowing})}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = defineStyles(({colors, radii, spacing}) => ({
  control: {
    position: 'absolute',
    top: spacing.lg,
    right: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceInverse,
  },
}));
