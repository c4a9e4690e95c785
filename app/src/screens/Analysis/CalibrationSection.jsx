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
        {after.nextEstimatedS !== null && (
          <ChangeRow
            testID="next-estimate-change"
            label={t('analysis.calibration.nextEstimate', {name: nextRace.name})}
            values={states.map(({nextEstimatedS}) =>
              nextEstimatedS ? formatFinishTime(nextEstimatedS) : t('common.noValue'),
            )}
          />
        )}
        {after.nextPredictedS !== null && (
          <ChangeRow
            testID="next-race-change"
            label={t('prediction.title')}
            values={states.map(({nextPredictedS}) => formatDuration(nextPredictedS))}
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
