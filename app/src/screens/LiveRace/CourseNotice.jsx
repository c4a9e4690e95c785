import Flag from 'lucide-react-native/icons/flag';
import Signpost from 'lucide-react-native/icons/signpost';
import {useTranslation} from 'react-i18next';
import {computeDistanceM} from '@ridgepace/shared';
import {Notice} from '../../components/index.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

const MAX_SHORT_DISTANCE_M = 1000;

/** Says that the runner has left the course or reached its end. */
export function CourseNotice({recording: {details, lastFix}, profile}) {
  const {t} = useTranslation();
  const {formatDistance, formatElevation} = useUnitFormatters();
  const {progressM, finishArrival} = details.progress;
  if (finishArrival) {
    return (
      <Notice
        tone="accent"
        icon={Flag}
        title={t('live.arrived.title')}
        message={t('live.arrived.message')}
      />
    );
  }
  if (!details.isOffCourse || !profile.hasCourse) return null;
  const {lat, lon} = profile.getPointAt(progressM);
  const offsetM = computeDistanceM(lat, lon, lastFix.lat, lastFix.lon);
  const formatOffset = offsetM < MAX_SHORT_DISTANCE_M ? formatElevation : formatDistance;
  const key = progressM > 0 ? 'live.offCourse' : 'live.notOnCourse';
  return (
    <Notice
      tone={progressM > 0 ? 'danger' : 'warning'}
      icon={Signpost}
      title={t(`${key}.title`)}
      message={t(`${key}.message`, {
        offset: formatOffset(offsetM),
        progress: formatDistance(progressM),
      })}
    />
  );
}
