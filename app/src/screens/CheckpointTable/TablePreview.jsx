import {resolveCutoffS} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {Card, Section, Text} from '../../components/index.js';
import {StationTableHeader, StationTableRow} from '../../components/racePlan/StationTable.jsx';
import {formatHoursMinutes, joinDetails} from '../../i18n/formatters.js';
import {describeFacilities, describeStop} from '../../i18n/racePlan/planLabels.js';
import {createClockFormatters} from '../../i18n/racePlan/timeLabels.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {defineStyles} from '../../theme/index.js';

// A smaller shift does not show in one decimal.
const MIN_REPORTED_SHIFT_M = 100;

/** The stations as they will be saved. `checkpoints` are the merge's, with names. */
export function TablePreview({race, table, merge, checkpoints}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDistance} = useUnitFormatters();
  const {formatClock, splitClock} = createClockFormatters(race);
  const updatedCount = checkpoints.filter(checkpoint => checkpoint.id).length;
  const hasCutoffs = table.timeKind !== null;
  const finish = table.finish && {
    id: 'finish',
    name: t('racePlan.finish'),
    distanceM: merge.raceDistanceM,
    cutoff: merge.finishCutoff,
  };

  function renderRow(station, index) {
    const cutoffS = resolveCutoffS(race, station.cutoff);
    const clock = cutoffS === null ? null : splitClock(cutoffS);
    const caption = joinDetails([
      formatDistance(station.distanceM),
      updatedCount > 0 && !station.id && t('planTables.preview.new'),
      merge.previousNames[index] &&
        t('planTables.preview.renamed', {name: merge.previousNames[index]}),
      describeFacilities(station),
      describeStop(station.stopMinutes * 60),
      station.note,
    ]);
    const elapsed = clock && {value: formatHoursMinutes(cutoffS), color: 'textMuted'};
    return (
      <StationTableRow
        key={index}
        testID="preview-row"
        name={station.name}
        caption={caption}
        cells={hasCutoffs ? [clock, elapsed] : []}
        description={joinDetails([
          station.name,
          caption,
          clock && t('racePlan.cutoff.at', {time: clock.text}),
        ])}
      />
    );
  }

  const remarks = [
    updatedCount > 0 &&
      t('planTables.preview.summary', {
        updatedCount,
        addedCount: checkpoints.length - updatedCount,
      }),
    merge.maxShiftM >= MIN_REPORTED_SHIFT_M &&
      t('planTables.preview.shifted', {distance: formatDistance(merge.maxShiftM)}),
  ].filter(Boolean);
  const timeLabels = hasCutoffs ? [t('racePlan.form.cutoff'), t('racePlan.hoursMinutes')] : [];
  return (
    <Section title={t('planTables.preview.title')}>
      {table.timeKind === 'clock' && (
        <Text variant="caption" color="textMuted">
          {t('planTables.preview.start', {time: formatClock(0)})}
        </Text>
      )}
      <Card style={styles.table}>
        <StationTableHeader labels={[t('racePlan.table.station'), ...timeLabels]} />
        {[...checkpoints, ...(finish ? [finish] : [])].map(renderRow)}
      </Card>
      {remarks.length > 0 && (
        <Text variant="caption" color="textMuted">
          {remarks.join(' ')}
        </Text>
      )}
    </Section>
  );
}

const useStyles = defineStyles(({spacing}) => ({
  table: {gap: 0, paddingVertical: spacing.xs, paddingHorizontal: spacing.md},
}));
