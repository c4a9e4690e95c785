import {HOUR_S, computePaceSPerKm, roundToMultiple} from '@ridgepace/shared';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Timer from 'lucide-react-native/icons/timer';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ElevationProfile} from '../../components/charts/ElevationProfile.jsx';
import {
  Badge,
  Column,
  DisplaySuffix,
  Divider,
  HeroCard,
  IconLabel,
  Metric,
  MetricRow,
  Row,
  Text,
} from '../../components/index.js';
import {CUTOFF_TONES} from '../../components/racePlan/checkpointStyles.js';
import {DisplayFinishTime} from '../../components/races/DisplayDuration.jsx';
import {formatDurationWithUnits} from '../../i18n/formatters.js';
import {
  describeSlowDay,
  describeSmallestMargin,
  getStationName,
  getTargetName,
  hasExtraStops,
  listProfileMarkers,
} from '../../i18n/racePlan/planLabels.js';
import {
  formatFinishTime,
  formatMargin,
  formatSignedMargin,
} from '../../i18n/racePlan/timeLabels.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

function TightestCutoff({plan, labels}) {
  const {t} = useTranslation();
  const {tightestLeg, firstRiskLeg} = plan;
  const smallestMargin = describeSmallestMargin(plan);
  const {checkpoint, cutoff} = tightestLeg;
  const advice = t(`racePlan.cutoff.advice.${cutoff.status}`, {
    margin: formatMargin(cutoff.slowMarginS),
    slowDay: describeSlowDay(plan),
  });
  const tone = CUTOFF_TONES[cutoff.status];
  // Odd parts are the unit symbols, which are set smaller than the digits.
  const marginParts = formatSignedMargin(cutoff.marginS).split(/(\s\D+)/);
  return (
    <Column accessible gap="xs" testID="tightest-cutoff">
      <Row isWrapping justify="space-between" gap="sm">
        <Text variant="caption" color="textMuted">
          {t('racePlan.cutoff.tightest')}
        </Text>
        <Badge tone={tone} label={t(`racePlan.cutoff.status.${cutoff.status}`)} />
      </Row>
      <Text variant="display" color={tone}>
        {marginParts.map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <DisplaySuffix key={index} color={tone}>
              {part}
            </DisplaySuffix>
          ),
        )}
      </Text>
      <Text variant="subheading">
        {t('racePlan.cutoff.closes', {
          name: getStationName(checkpoint),
          time: labels.formatClock(cutoff.cutoffS),
        })}
      </Text>
      <Text color="textMuted">
        {firstRiskLeg && firstRiskLeg !== tightestLeg
          ? t('racePlan.cutoff.firstAtRisk', {
              advice,
              name: getStationName(firstRiskLeg.checkpoint),
            })
          : advice}
      </Text>
      {smallestMargin && <Text variant="bodyStrong">{smallestMargin}</Text>}
    </Column>
  );
}

/** The target time, beside the clock time of the finish or, with a single leg, the pace. */
function TargetMetrics({profile, schedules, plan, labels, isLead}) {
  const {t} = useTranslation();
  const {formatPace} = useUnitFormatters();
  const {legs, finishS} = plan;
  const unit = finishS >= HOUR_S ? t('prediction.estimate.hoursUnit') : '';
  return (
    <MetricRow>
      <Metric
        testID="plan-finish-time"
        label={getTargetName(schedules)}
        value={
          isLead ? <DisplayFinishTime durationS={finishS} /> : formatFinishTime(finishS) + unit
        }
        variant={isLead ? 'display' : 'heading'}
        hint={
          plan.targetKind === 'estimate' &&
          t('racePlan.likelyRange', {range: labels.describeFinishRange(plan)})
        }
      />
      {legs.length > 1 ? (
        <Metric label={t('racePlan.finish')} value={labels.formatClock(finishS)} />
      ) : (
        <Metric
          label={t('racePlan.averagePace')}
          value={formatPace(computePaceSPerKm(finishS, profile.distanceM))}
        />
      )}
    </MetricRow>
  );
}

export function PlanHero({planning: {profile, checkpoints, schedules}, plan, labels}) {
  const {t} = useTranslation();
  const {legs, nights, tightestLeg} = plan;
  // Without checkpoints, a time limit leads only if it can be missed.
  const isCutoffLead = tightestLeg && (legs.length > 1 || tightestLeg.cutoff.status !== 'clear');
  const {baseS} = schedules.target;
  const markers = useMemo(() => listProfileMarkers(checkpoints), [checkpoints]);
  return (
    <HeroCard>
      {isCutoffLead && (
        <>
          <TightestCutoff plan={plan} labels={labels} />
          <Divider />
        </>
      )}
      <TargetMetrics {...{profile, schedules, plan, labels}} isLead={!isCutoffLead} />
      {hasExtraStops(plan) && (
        <IconLabel
          icon={Timer}
          label={t(`racePlan.extraStops.${plan.targetKind}`, {
            duration: formatDurationWithUnits(
              roundToMultiple(plan.finishS, 60) - roundToMultiple(baseS, 60),
            ),
            time: formatFinishTime(baseS),
          })}
        />
      )}
      <ElevationProfile profile={profile} height={144} markers={markers} bands={nights} />
      {nights.length > 0 && (
        <IconLabel icon={Moon} color="info" label={labels.describeNights(nights)} />
      )}
      {nights.length === 0 && plan.isDarknessKnown && (
        <IconLabel icon={Sun} label={t('racePlan.daylight')} />
      )}
    </HeroCard>
  );
}
