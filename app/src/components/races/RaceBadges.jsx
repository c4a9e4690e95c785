import {classifyTerrain} from '@ridgepace/shared';
import Mountain from 'lucide-react-native/icons/mountain';
import MoveRight from 'lucide-react-native/icons/move-right';
import {useTranslation} from 'react-i18next';
import {formatDuration} from '../../i18n/formatters.js';
import {i18n} from '../../i18n/index.js';
import {Badge, Row} from '../index.js';

const TERRAIN_ICONS = {flat: MoveRight, mountain: Mountain};

/** Badge props for a race: its countdown, its outcome, or that it is live. */
function describeRaceStatus({result, status, dayCount, isUnderWay}, hasFinishTime) {
  const buildBadge = (key, tone, values) => ({label: i18n.t(`races.status.${key}`, values), tone});
  if (status === 'live') return buildBadge('live', 'danger');
  if (status === 'dnf') return buildBadge('dnf', 'warning');
  if (status === 'finished') {
    return buildBadge(hasFinishTime ? 'finishedIn' : 'finished', 'accent', {
      time: formatDuration(result.finishS),
    });
  }
  if (dayCount !== 0 && isUnderWay) return buildBadge('underWay', 'accent');
  if (dayCount < 0) return buildBadge('awaitingResult', 'neutral');
  return buildBadge(['today', 'tomorrow'][dayCount] ?? 'inDays', 'accent', {dayCount});
}

/** The status and terrain class of `entry`, which comes from `groupRaces`. */
export function RaceBadges({entry, hasFinishTime = true}) {
  const {t} = useTranslation();
  const terrainClass = classifyTerrain(entry.race);
  return (
    <Row isWrapping gap="xs" testID="race-badges">
      <Badge {...describeRaceStatus(entry, hasFinishTime)} />
      <Badge icon={TERRAIN_ICONS[terrainClass]} label={t(`races.terrain.${terrainClass}`)} />
    </Row>
  );
}
