import {useTranslation} from 'react-i18next';
import {ListGroup, Row, Section, Text} from '../../components/index.js';
import {formatDuration, formatNumber} from '../../i18n/formatters.js';
import {formatFinishTime} from '../../i18n/racePlan/timeLabels.js';
import {useTheme} from '../../theme/index.js';

function ChangeRow({label, values: [before, after], testID}) {
  const {t} = useTranslation();
  const {spacing} = useTheme();
  const hasChanged = before !== after;
  return (
    <Row
      accessible
      isWrapping
      testID={testID}
      justify="space-between"
      style={{paddingVertical: spacing.lg, rowGap: spacing.xs}}
    >
      <Text variant="bodyStrong">{label}</Text>
      <Text color="textMuted">
        {before &&
          t(hasChanged ? 'analysis.calibration.change' : 'analysis.calibration.same', {before})}
        <Text variant="subheading">{after}</Text>
      </Text>
    </Row>
  );
}

/** The factor, the range and the next race's times, without and with this result. Only a factor shows unchanged. */
export function CalibrationSection({effect, isFinished}) {
  const {t} = useTranslation();
  const {terrainClass, nextRace, hasCalibrated, hasLaterFinish, before, after} = effect;
  const formatStates = (name, formatValue) =>
    [before, after].map(state => state[name] && formatValue(state[name]));
  const rows = [
    {
      testID: 'factor-change',
      label: t(`analysis.calibration.${terrainClass}`),
      values: formatStates('factor', factor => formatNumber(factor, 2)),
    },
    {
      testID: 'range-change',
      label: t('analysis.calibration.range'),
      values: formatStates('rangePct', rangePct =>
        t('analysis.calibration.rangeValue', {rangePct}),
      ),
    },
    {
      testID: 'next-estimate-change',
      label: t('analysis.calibration.nextEstimate', {name: nextRace?.name}),
      values: formatStates('nextEstimatedS', formatFinishTime),
    },
    {
      testID: 'next-race-change',
      label: t('prediction.title'),
      values: formatStates('nextPredictedS', formatDuration),
    },
  ].filter(
    ({values}, index) =>
      (values[1] && values[0] !== values[1]) || (index === 0 && (hasCalibrated || !isFinished)),
  );
  if (rows.length === 0) return null;
  const notes = [
    !hasCalibrated &&
      t(isFinished ? 'analysis.calibration.noPrediction' : 'analysis.calibration.dnf'),
    hasLaterFinish && isFinished && t('analysis.calibration.laterResults'),
  ].filter(Boolean);
  return (
    <Section title={t('analysis.sections.calibration')}>
      <ListGroup>
        {rows.map(row => (
          <ChangeRow key={row.testID} {...row} />
        ))}
      </ListGroup>
      {notes.length > 0 && (
        <Text variant="caption" color="textMuted">
          {notes.join(' ')}
        </Text>
      )}
    </Section>
  );
}
