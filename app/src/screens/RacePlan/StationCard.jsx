import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Column, Row, Text} from '../../components/index.js';
import {TONES} from '../../components/tones.js';
import {defineStyles, useTheme} from '../../theme/index.js';
import {CUTOFF_TONES} from './cutoffTones.js';
import {
  describeFacilities,
  describeSlowMargin,
  describeStop,
  getStationName,
  joinLabels,
} from './planLabels.js';
import {formatSignedMargin} from './timeLabels.js';

function SplitLine(props) {
  return <Row isWrapping justify="space-between" gap="sm" style={{rowGap: 0}} {...props} />;
}

function CutoffStrip({cutoff, labels}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const {foreground, background} = TONES[CUTOFF_TONES[cutoff.status]];
  return (
    <View style={[styles.strip, {backgroundColor: colors[background]}]}>
      <SplitLine>
        <Text variant="captionStrong">
          {t('racePlan.cutoff.at', {time: labels.formatClock(cutoff.cutoffS)})}
        </Text>
        <Text variant="bodyStrong" color={foreground}>
          {formatSignedMargin(cutoff.marginS)}
        </Text>
      </SplitLine>
      <SplitLine>
        <Text variant="captionStrong" color={foreground}>
          {t(`racePlan.cutoff.status.${cutoff.status}`)}
        </Text>
        <Text variant="caption" color="textMuted">
          {describeSlowMargin(cutoff)}
        </Text>
      </SplitLine>
    </View>
  );
}

export function StartCard({labels}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Card accessible style={styles.card}>
      <Row justify="space-between" style={styles.body}>
        <Text variant="subheading">{t('racePlan.start')}</Text>
        <Text variant="heading">{labels.formatClock(0)}</Text>
      </Row>
    </Card>
  );
}

/** The checkpoint or finish at the end of `leg`. */
export function StationCard({leg, labels, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {checkpoint, cutoff} = leg;
  const facilities = joinLabels([
    describeStop(leg.departureS - leg.arrivalS),
    describeFacilities(checkpoint),
  ]);
  return (
    <Card
      testID={`station-${leg.number}`}
      accessibilityHint={t('racePlan.station.editHint')}
      style={styles.card}
      onPress={onPress}
    >
      <Column gap="xs" style={styles.body}>
        <SplitLine>
          <Text variant="subheading" style={styles.name}>
            {getStationName(checkpoint)}
          </Text>
          <Text variant="heading">{labels.formatClock(leg.arrivalS)}</Text>
        </SplitLine>
        <SplitLine>
          <Text variant="caption" color="textMuted">
            {labels.describeProgress(leg)}
          </Text>
          <Text variant="caption" color="textMuted">
            {labels.describeArrivalRange(leg)}
          </Text>
        </SplitLine>
        {facilities ? <Text variant="captionStrong">{facilities}</Text> : null}
        {!checkpoint && !cutoff && (
          <Text variant="captionStrong" color="accent">
            {t('racePlan.cutoff.addFinish')}
          </Text>
        )}
      </Column>
      {cutoff && <CutoffStrip cutoff={cutoff} labels={labels} />}
    </Card>
  );
}

const useStyles = defineStyles(({spacing}) => ({
  card: {gap: 0, padding: 0, overflow: 'hidden'},
  body: {padding: spacing.md},
  name: {flexGrow: 1, flexBasis: 96},
  strip: {paddingHorizontal: spacing.md, paddingVertical: spacing.sm},
}));
