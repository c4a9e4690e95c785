import {useNavigation} from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';
import {Button, Notice} from '../../components/index.js';
import {useCheckpointPartition} from '../../data/racePlan/useRacePlanRecords.js';
import {formatDurationWithUnits} from '../../i18n/formatters.js';
import {formatFinishTime} from '../../i18n/racePlan/timeLabels.js';

export function PlanNotices({race, plan}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {onCourse, beyondFinish} = useCheckpointPartition(race.id);
  const renderLink = (label, routeName) => (
    <Button
      variant="link"
      label={label}
      onPress={() => navigation.navigate(routeName, {raceId: race.id})}
    />
  );
  return (
    <>
      {onCourse.length === 0 && (
        <Notice tone="accent" icon={MapPin} message={t('racePlan.checkpoints.emptyMessage')}>
          {renderLink(t('racePlan.notices.addCheckpoints'), 'Checkpoints')}
        </Notice>
      )}
      {beyondFinish.length > 0 && (
        <Notice
          tone="warning"
          message={t('racePlan.notices.beyondFinish', {count: beyondFinish.length})}
        >
          {renderLink(t('racePlan.notices.reviewCheckpoints'), 'Checkpoints')}
        </Notice>
      )}
      {plan.areStopsShortened && (
        <Notice
          tone="warning"
          message={t('racePlan.notices.stopsShortened', {
            duration: formatDurationWithUnits(plan.totalStopS),
          })}
        />
      )}
      {plan.packing.durationS > plan.finishS && (
        <Notice
          message={t('racePlan.notices.fastGoal', {time: formatFinishTime(plan.packing.durationS)})}
        />
      )}
      {!plan.hasLocation && (
        <Notice message={t('racePlan.notices.noLocation')}>
          {renderLink(t('racePlan.notices.editRace'), 'RaceForm')}
        </Notice>
      )}
    </>
  );
}
