import CirclePause from 'lucide-react-native/icons/circle-pause';
import Flag from 'lucide-react-native/icons/flag';
import Signpost from 'lucide-react-native/icons/signpost';
import {useTranslation} from 'react-i18next';
import {computeDistanceM} from '@ridgepace/shared';
import {Button, Notice} from '../../components/index.js';
import {useLiveRaceActions} from '../../data/live/race/useLiveRace.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

const MAX_SHORT_DISTANCE_M = 1000;

function HoldNotice({details: {progress, guard, isOffCourse}}) {
  const {t} = useTranslation();
  const {formatDistance} = useUnitFormatters();
  const {correctProgress} = useLiveRaceActions();
  const {progressM} = guard.hold.candidate;
  return (
    <Notice
      tone="warning"
      icon={CirclePause}
      title={t('live.hold.title', {progress: formatDistance(progress.progressM)})}
      message={t(`live.hold.reasons.${guard.hold.reason}`)}
    >
      {!isOffCourse && (
        <Button
          variant="link"
          label={t('live.hold.action', {progress: formatDistance(progressM)})}
          onPress={() => correctProgress({progressM})}
        />
      )}
    </Notice>
  );
}

/** Says that the runner has reached the end of the course, has left it, or did not get here on foot. */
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
  if (details.guard.hold && details.guard.hold.reason !== 'speed')
    return <HoldNotice details={details} />;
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
