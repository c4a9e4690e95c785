import {computeLegMarginS} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {CUTOFF_TONES, FLAG_ICONS} from '../../components/racePlan/checkpointStyles.js';
import {StationTableHeader, StationTableRow} from '../../components/racePlan/StationTable.jsx';
import {formatHoursMinutes, joinDetails} from '../../i18n/formatters.js';
import {i18n} from '../../i18n/index.js';
import {describeFacilities, getGoalName, getStationName} from '../../i18n/racePlan/planLabels.js';
import {formatSignedMargin} from '../../i18n/racePlan/timeLabels.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

function buildMarginCell({marginS, status, fault}) {
  const {t} = i18n;
  const statusText = t(`racePlan.cutoff.status.${status}`);
  if (fault) return {value: t('racePlan.table.check'), text: statusText, color: 'warning'};
  return {
    value: formatSignedMargin(marginS, formatHoursMinutes),
    caption: status === 'atRisk' ? statusText : null,
    text: joinDetails([formatSignedMargin(marginS), statusText]),
    color: CUTOFF_TONES[status],
  };
}

/** An arrival names its weekday only when that changes. */
const buildArrivalCell = (legs, {number}, labels) =>
  labels.splitClock(legs[number - 1].arrivalS, legs[number - 2]?.arrivalS);

/** Without a stop the time would repeat the arrival. */
function buildDepartureCell({arrivalS, departureS}, labels) {
  const cell = labels.splitClock(departureS, arrivalS);
  return departureS > arrivalS ? cell : {value: '–', text: cell.text, color: 'textMuted'};
}

function buildGoalCell(goalLegs, leg, labels) {
  const {cutoff} = leg;
  const cell = buildArrivalCell(goalLegs, leg, labels);
  const isMissed =
    cutoff?.fault === null && computeLegMarginS(goalLegs[leg.number - 1], cutoff.cutoffS) < 0;
  if (!isMissed) return cell;
  const text = joinDetails([cell.text, i18n.t('racePlan.cutoff.status.missed')]);
  return {...cell, text, caption: i18n.t('racePlan.table.late'), color: 'danger'};
}

/** The columns of the 'table' or 'goals' view, each `{label, getCell(leg)}`. A cell's `text` is read aloud. */
export function listPlanColumns({view, plan: {legs, goals}, labels}) {
  const {t} = i18n;
  const hasCutoffs = legs.some(leg => leg.cutoff);
  const cutoffColumn = hasCutoffs && {
    label: t('racePlan.form.cutoff'),
    getCell: ({cutoff}) => cutoff && labels.splitClock(cutoff.cutoffS),
  };
  if (view === 'goals') {
    const goalColumns = goals.map(({schedule}, index) => ({
      label: getGoalName(index, goals.length),
      getCell: leg => buildGoalCell(schedule.legs, leg, labels),
    }));
    return [...goalColumns, cutoffColumn].filter(Boolean);
  }
  return [
    {label: t('racePlan.table.arrival'), getCell: leg => buildArrivalCell(legs, leg, labels)},
    {
      label: t('racePlan.table.departure'),
      getCell: leg => leg.checkpoint && buildDepartureCell(leg, labels),
    },
    cutoffColumn,
    hasCutoffs && {
      label: t('racePlan.table.margin'),
      getCell: ({cutoff}) => cutoff && buildMarginCell(cutoff),
    },
  ].filter(Boolean);
}

export function PlanTableHeader({columns}) {
  const {t} = useTranslation();
  return (
    <StationTableHeader
      labels={[t('racePlan.table.station'), ...columns.map(({label}) => label)]}
    />
  );
}

export function PlanTableRow({leg, columns, onPress}) {
  const {t} = useTranslation();
  const {formatDistance} = useUnitFormatters();
  const name = getStationName(leg.checkpoint);
  const caption = formatDistance(leg.toM);
  // Nearly every station has water.
  const flags = {...leg.checkpoint, hasWater: false};
  const cells = columns.map(column => column.getCell(leg));
  const details = cells.flatMap((cell, index) =>
    cell ? `${columns[index].label} ${cell.text}` : [],
  );
  return (
    <StationTableRow
      isCompact
      testID={`plan-row-${leg.number}`}
      name={name}
      caption={caption}
      icons={Object.entries(FLAG_ICONS).flatMap(([flag, icon]) => (flags[flag] ? icon : []))}
      cells={cells}
      description={[name, joinDetails([caption, describeFacilities(flags)]), ...details].join(', ')}
      accessibilityHint={t('racePlan.station.editHint')}
      onPress={onPress}
    />
  );
}
