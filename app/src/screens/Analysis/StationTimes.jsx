import {sumBy} from '@ridgepace/shared';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, DenseText, IconLabel, Section, Text, Touchable} from '../../components/index.js';
import {getDifferenceColor} from '../../i18n/analysis/analysisFormatters.js';
import {getRowName} from '../../i18n/analysis/describeLocations.js';
import {createTableFormatters} from '../../i18n/analysis/tableFormatters.js';
import {formatDurationWithUnits} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {defineStyles} from '../../theme/index.js';
import {joinNotes} from './LegNoteSheet.jsx';

function TimeCell({texts, differenceS, isMarked}) {
  const styles = useStyles();
  return (
    <View
      testID={isMarked ? 'costly-time' : undefined}
      style={[styles.cell, isMarked && styles.marked]}
    >
      <Text variant="captionStrong">{texts?.actual}</Text>
      <Text variant="caption" color="textMuted">
        {texts?.planned}
      </Text>
      <Text variant="captionStrong" color={getDifferenceColor(differenceS ?? 0)}>
        {texts?.difference}
      </Text>
    </View>
  );
}

function StationRow({row, columns, analysis: {precisionS, stationTable}, leg, onEditNote}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatters = useUnitFormatters();
  const {formatTimes} = createTableFormatters(precisionS);
  const [name, distance] = [getRowName(row, formatters), formatters.formatDistance(row.distanceM)];
  const note = leg && joinNotes(leg);
  const cells = columns.map(column => ({
    label: t(`analysis.stations.columns.${column}`),
    texts: row[column] && formatTimes(row[column], row.isEstimated),
    differenceS: row[column]?.differenceS,
    isMarked: stationTable.costliest.some(({id, kind}) => id === row.id && kind === column),
  }));
  const descriptions = cells.flatMap(({label, texts, differenceS, isMarked}) => {
    if (!texts) return [];
    const context = differenceS === null ? 'unknown' : undefined;
    const cell = t('analysis.stations.cell', {context, label, ...texts});
    return isMarked ? t('analysis.stations.marked', {cell}) : cell;
  });
  const Container = leg ? Touchable : View;
  return (
    <Container
      accessible
      testID="station-times"
      role={leg ? 'button' : 'group'}
      aria-label={[name, distance, ...descriptions, note].filter(Boolean).join('. ')}
      style={styles.row}
      onPress={leg && (() => onEditNote(leg))}
    >
      <View style={styles.cells}>
        <View style={styles.name}>
          <Text variant="captionStrong" numberOfLines={2}>
            {name}
          </Text>
          {name !== distance && (
            <Text variant="caption" color="textMuted">
              {distance}
            </Text>
          )}
        </View>
        {cells.map(({label, ...cell}) => (
          <TimeCell key={label} {...cell} />
        ))}
      </View>
      {note ? <IconLabel icon={NotebookPen} label={note} /> : null}
    </Container>
  );
}

/** A line of one text per column. Each of `cells` is `{text, color}`. */
function SummaryLine({name, cells, variant, ...props}) {
  const styles = useStyles();
  return (
    <View style={[styles.cells, styles.summary]} {...props}>
      <Text variant={variant} color="textMuted" style={styles.name}>
        {name}
      </Text>
      {cells.map(({text, color = 'textMuted'}, index) => (
        <View key={index} style={styles.cell}>
          <Text variant={variant} color={color}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The station table of `analysis`. `legs` are those of `useLegNotes`. */
export function StationTimes({analysis, legs, onEditNote}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {stationTable, precisionS, targetKind, stops, recording} = analysis;
  const {rows, totals} = stationTable;
  const {formatDifference} = createTableFormatters(precisionS);
  const hasStops = rows.some(({stop}) => stop?.actualS > 0 || stop?.plannedS > 0);
  const totalsS = {arrival: totals.totalS, leg: totals.legS, ...(hasStops && {stop: totals.stopS})};
  const columns = Object.keys(totalsS);
  const otherStopsS = recording && stops.stoppedS - sumBy(analysis.stations, ({stopS}) => stopS);
  const hints = [
    t('analysis.stations.hint', {context: targetKind ?? 'none'}),
    !stops?.isPlanEntered &&
      rows.some(({stop}) => stop?.plannedS > 0) &&
      t('analysis.stations.usualStops'),
    otherStopsS >= 60 &&
      t('analysis.stations.otherStops', {time: formatDurationWithUnits(otherStopsS)}),
    totals.surplusS !== 0 &&
      t('analysis.stations.surplus', {difference: formatDifference(totals.surplusS)}),
  ];
  return (
    <Section title={t('analysis.sections.stations')}>
      <Text variant="caption" color="textMuted">
        {hints.filter(Boolean).join(' ')}
      </Text>
      <Card testID="station-table" style={styles.card}>
        <DenseText>
          <SummaryLine
            aria-hidden
            variant="small"
            name={t('analysis.stations.station')}
            cells={columns.map(column => ({text: t(`analysis.stations.columns.${column}`)}))}
          />
          <View style={styles.rows}>
            {rows.map(row => (
              <StationRow
                key={row.id}
                leg={legs.find(({id}) => id === row.id)}
                {...{row, columns, analysis, onEditNote}}
              />
            ))}
          </View>
          <SummaryLine
            accessible
            testID="station-totals"
            variant="captionStrong"
            name={t('analysis.stations.total')}
            cells={Object.values(totalsS).map(differenceS => ({
              text: formatDifference(differenceS),
              color: getDifferenceColor(differenceS),
            }))}
          />
        </DenseText>
      </Card>
    </Section>
  );
}

const useStyles = defineStyles(({colors, radii, spacing}) => ({
  card: {gap: 0, paddingVertical: spacing.xs, paddingLeft: spacing.md, paddingRight: spacing.sm},
  rows: {borderTopWidth: 1, borderColor: colors.border},
  row: {
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  cells: {flexDirection: 'row'},
  summary: {alignItems: 'center', paddingVertical: spacing.sm},
  name: {flex: 1, paddingVertical: 2},
  cell: {width: '22%', alignItems: 'flex-end', paddingVertical: 2, paddingRight: spacing.xs},
  marked: {borderRadius: radii.sm, backgroundColor: colors.warningTint},
}));
