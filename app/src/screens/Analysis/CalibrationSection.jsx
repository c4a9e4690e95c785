import {useTranslation} from 'react-i18next';
import {ListGroup, Row, Section, Text} from '../../components/index.js';
import {formatDuration, formatNumber} from '../../i18n/formatters.js';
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
        {t(hasChanged ? 'analysis.calibration.change' : 'analysis.calibration.same', {before})}
        <Text variant="subheading">{after}</Text>
      </Text>
    </Row>
  );
}

/** The factor, the range and the next race's time, without and with this result. */
export function CalibrationSection({effect, isFinished}) {
  const {t} = useTranslation();
  const {terrainClass, nextRace, hasCalibrated, hasLaterFinish, before, after} = effect;
  const states = [before, after];
  const notes = [
    !hasCalibrated &&
      t(isFinished ? 'analysis.calibration.noPrediction' : 'analysis.calibration.dnf'),
    hasLaterFinish && t('analysis.calibration.laterResults'),
  ].filter(Boolean);
  return (
    <Section title={t('analysis.sections.calibration')}>
      <ListGroup>
        <ChangeRow
          testID="factor-change"
          label={t(`analysis.calibration.${terrainClass}`)}
          values={states.map(({factor}) => formatNumber(factor, 2))}
        />
        <ChangeRow
          testID="range-change"
          label={t('analysis.calibration.range')}
          values={states.map(({rangePct}) => t('analysis.calibration.rangeValue', {rangePct}))}
        />
        {after.nextRaceS !== null && (
          <ChangeRow
            testID="next-race-change"
            label={t('analysis.calibration.nextRace', {name: nextRace.name})}
            values={states.map(({nextRaceS}) => formatDuration(nextRaceS))}
          />
        )}
        {after.hasDistinctPlanTime && (
          <ChangeRow
            label={t('racePlan.planTime')}
            values={states.map(({nextPlannedS}) => formatDuration(nextPlannedS))}
          />
        )}
      </ListGroup>
      {notes.length > 0 && (
        <Text variant="caption" color="textMuted">
          {notes.join(' ')}
        </Text>
      )}
    </Section>
  );
}
