import {useNavigation} from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Moon from 'lucide-react-native/icons/moon';
import {useTranslation} from 'react-i18next';
import {Button, Column, IconLabel, Notice, Row} from '../../components/index.js';
import {ForecastStatus} from '../../components/weather/ForecastStatus.jsx';
import {useCheckpointPartition} from '../../data/racePlan/useRacePlanRecords.js';
import {formatDurationWithUnits} from '../../i18n/formatters.js';
import {getStationName} from '../../i18n/racePlan/planLabels.js';

function ScreenLink({race, label, routeName}) {
  const navigation = useNavigation();
  const params = {raceId: race.id, returnsOnSave: true};
  return (
    <Button variant="link" label={label} onPress={() => navigation.navigate(routeName, params)} />
  );
}

/** At most one notice: what is wrong with the checkpoints, or else an invitation to add some. */
export function PlanNotices({race, plan}) {
  const {t} = useTranslation();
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
    plan.areStopsShortened &&
      t('racePlan.notices.stopsShortened', {duration: formatDurationWithUnits(plan.totalStopS)}),
  ].filter(Boolean);
  if (warnings.length > 0) {
    return (
      <Notice tone="warning" message={warnings.join('\n\n')}>
        <ScreenLink
          race={race}
          label={t('racePlan.notices.reviewCheckpoints')}
          routeName="Checkpoints"
        />
      </Notice>
    );
  }
  if (onCourse.length > 0 || race.type === 'road') return null;
  return (
    <Notice tone="accent" icon={MapPin} message={t('racePlan.checkpoints.emptyMessage')}>
      <Row isWrapping gap="lg" style={{rowGap: 0}}>
        <ScreenLink
          race={race}
          label={t('racePlan.notices.addCheckpoints')}
          routeName="Checkpoints"
        />
        <ScreenLink race={race} label={t('planTables.title')} routeName="CheckpointTable" />
      </Row>
    </Notice>
  );
}

/** What the legs' darkness and weather rest on. */
export function ConditionsStatus({race, plan, weather}) {
  const {t} = useTranslation();
  if (!plan.hasLocation) {
    return (
      <Column align="flex-start">
        <ScreenLink race={race} label={t('racePlan.notices.noLocation')} routeName="RaceForm" />
      </Column>
    );
  }
  return (
    <>
      {!plan.isDarknessKnown && (
        <IconLabel icon={Moon} color="warning" label={t('racePlan.notices.noTimeZone')} />
      )}
      <ForecastStatus weather={weather} />
    </>
  );
}
