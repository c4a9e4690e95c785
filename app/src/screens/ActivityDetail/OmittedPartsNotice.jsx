import Footprints from 'lucide-react-native/icons/footprints';
import {useTranslation} from 'react-i18next';
import {Button, Notice, useAction} from '../../components/index.js';
import {useActivityActions} from '../../data/activities/useActivityActions.js';
import {useCountedRides} from '../../data/activities/useCountedRides.js';
import {formatDuration} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

/** Says which parts of `activity` were not on foot, and lets the runner choose whether they count. */
export function OmittedPartsNotice({activity, track}) {
  const {t} = useTranslation();
  const {formatDistance, formatElevation} = useUnitFormatters();
  const [setOnFootOnly, isPending] = useAction(useActivityActions().setOnFootOnly);
  const [member] = activity.members;
  const countedParts = useCountedRides(member, track);
  const isOmitted = member.omittedParts.length > 0;
  const parts = isOmitted ? member.omittedParts : countedParts;
  if (parts.length === 0) return null;

  const describePart = ({reason, distanceM, durationS, elevGainM}) =>
    t(`activities.onFoot.parts.${reason}`, {
      distance: formatDistance(distanceM),
      time: formatDuration(durationS),
      gain: formatElevation(elevGainM),
    });
  const state = isOmitted ? 'omitted' : 'counted';
  return (
    <Notice
      testID="omitted-parts"
      icon={Footprints}
      tone={isOmitted || member.hasRestoredParts ? 'neutral' : 'warning'}
      title={t(`activities.onFoot.${state}.title`)}
      message={parts.map(describePart).join('\n')}
    >
      {member.track && (
        <Button
          variant="link"
          label={t(`activities.onFoot.${state}.action`)}
          isPending={isPending}
          onPress={() => setOnFootOnly(member, !isOmitted)}
        />
      )}
    </Notice>
  );
}
