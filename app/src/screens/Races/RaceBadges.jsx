import Mountain from 'lucide-react-native/icons/mountain';
import MoveRight from 'lucide-react-native/icons/move-right';
import {useTranslation} from 'react-i18next';
import {classifyTerrain} from '@ridgepace/shared';
import {Badge, Row} from '../../components/index.js';
import {describeRaceStatus} from './raceLabels.js';

const TERRAIN_ICONS = {flat: MoveRight, mountain: Mountain};

/** The status and terrain class of `entry`, which is `{race, result, status}`. */
export function RaceBadges({entry, today}) {
  const {t} = useTranslation();
  const terrainClass = classifyTerrain(entry.race);
  return (
    <Row isWrapping gap="xs" testID="race-badges">
      <Badge {...describeRaceStatus(entry, today)} />
      <Badge icon={TERRAIN_ICONS[terrainClass]} label={t(`races.terrain.${terrainClass}`)} />
    </Row>
  );
}
