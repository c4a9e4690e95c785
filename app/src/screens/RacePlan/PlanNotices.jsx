import {useNavigation} from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';
import {Button, Notice, Row} from '../../components/index.js';
import {useCheckpointPartition} from '../../data/racePlan/useRacePlanRecords.js';
import {formatDurationWithUnits} from '../../i18n/formatters.js';
import {getStationName} from '../../i18n/racePlan/planLabels.js';
import {formatFinishTime} from '../../i18n/racePlan/timeLabels.js';

export function PlanNotices({race, plan}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {onCourse, beyondFinish} = useCheckpointPartition(race.id);
  const reviewCount = onCourse.filter(checkpoint => checkpoint.needsReview).length;
  const suspectLegs = plan.legs.filter(leg => leg.cutoff?.fault);
  const warnings = [
    beyondFinish.length > 0 && t('racePlan.notices.beyondFinish', {count: beyondFinish.length}),
    reviewCount > 0 && t('racePlan.notices.needsReview', {count: reviewCount}),
    suspectLegs.length > 0 &&
      t('racePlan.notices.suspectCutoffs', {
        count: suspectLegs.length,
        name: getStationName(suspectLegs[0].checkpoint),
      }),
  ].filter(Boolean);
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
          <Row isWrapping gap="lg" style={{rowGap: 0}}>
            {renderLink(t('racePlan.notices.addCheckpoints'), 'Checkpoints')}
            {renderLink(t('planTables.title'), 'CheckpointTable')}
          </Row>
        </Notice>
      )}
      {warnings.map(message => (
        <Notice key={message} tone="warning" message={message}>
          {renderLink(t('racePlan.notices.reviewCheckpoints'), 'Checkpoints')}
        </Notice>
      ))}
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
      {plan.hasLocation && !plan.isDarknessKnown && (
        <Notice tone="warning" message={t('racePlan.notices.noTimeZone')} />
      )}
      {!plan.hasLocation && (
        <Notice message={t('racePlan.notices.noLocation')}>
          {renderLink(t('racePlan.notices.editRace'), 'RaceForm')}
        </Notice>
      )}
    </>
  );
}
