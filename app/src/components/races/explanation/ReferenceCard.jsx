import {REFERENCE_RULES, classifyTerrain} from '@ridgepace/shared';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow} from '../../index.js';
import {ActivityLinkRow} from '../ActivityLinkRow.jsx';
import {formatNumber} from '../../../i18n/formatters.js';
import {useUnitFormatters} from '../../../i18n/useUnitFormatters.js';

export function ReferenceCard({race, reference, prediction}) {
  const {t} = useTranslation();
  const {formatPace} = useUnitFormatters();
  const {activity, refTimeS, refEffortKm} = reference;
  const terrainClass = classifyTerrain(race);
  return (
    <ListGroup>
      {activity && (
        <ActivityLinkRow testID="reference-activity" icon={Footprints} activity={activity} />
      )}
      <ListRow
        icon={Gauge}
        title={t('prediction.reference.pace', {pace: formatPace(refTimeS / refEffortKm)})}
        subtitle={t('prediction.reference.paceHint', {windowDays: REFERENCE_RULES.windowDays})}
      />
      <ListRow
        icon={SlidersHorizontal}
        title={t(`prediction.calibration.${terrainClass}.title`, {
          factor: formatNumber(prediction.factor, 2),
        })}
        subtitle={t(`prediction.calibration.${terrainClass}.races`, {
          count: prediction.calibratedRaceCount,
        })}
      />
    </ListGroup>
  );
}
