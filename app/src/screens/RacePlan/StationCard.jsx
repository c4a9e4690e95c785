import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Timer from 'lucide-react-native/icons/timer';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge, Card, Column, IconLabel, Row, Text} from '../../components/index.js';
import {CUTOFF_TONES, FLAG_ICONS} from '../../components/racePlan/checkpointStyles.js';
import {TONES} from '../../components/tones.js';
import {
  CHECKPOINT_FLAGS,
  describeSlowMargin,
  describeStop,
  getStationName,
  isOnlyLeg,
} from '../../i18n/racePlan/planLabels.js';
import {formatSignedMargin} from '../../i18n/racePlan/timeLabels.js';
import {defineStyles, useTheme} from '../../theme/index.js';

function SplitLine(props) {
  return <Row isWrapping justify="space-between" gap="sm" style={{rowGap: 0}} {...props} />;
}

function FacilityBadges({leg: {checkpoint, arrivalS, departureS}}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const stop = describeStop(departureS - arrivalS);
  const flags = CHECKPOINT_FLAGS.filter(flag => checkpoint[flag]);
  if (!stop && flags.length === 0) return null;
  return (
    <Row isWrapping gap="xs" style={styles.extra}>
      {flags.map(flag => (
        <Badge key={flag} icon={FLAG_ICONS[flag]} label={t(`racePlan.flags.${flag}`)} />
      ))}
      {stop && <Badge icon={Timer} label={stop} />}
    </Row>
  );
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
          {!cutoff.fault && formatSignedMargin(cutoff.marginS)}
        </Text>
      </SplitLine>
      <SplitLine>
        <Text variant="captionStrong" color={foreground}>
          {t(`racePlan.cutoff.status.${cutoff.status}`)}
        </Text>
        <Text variant="caption" color="textMuted">
          {cutoff.fault ? t(`racePlan.cutoff.faults.${cutoff.fault}`) : describeSlowMargin(cutoff)}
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
      <View style={styles.body}>
        <SplitLine>
          <Text variant="subheading">{t('racePlan.start')}</Text>
          <Text variant="heading">{labels.formatClock(0)}</Text>
        </SplitLine>
      </View>
    </Card>
  );
}

/** The checkpoint or finish at the end of `leg`. */
export function StationCard({leg, labels, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {checkpoint, cutoff} = leg;
  return (
    <Card
      testID={`station-${leg.number}`}
      accessibilityHint={t('racePlan.station.editHint')}
      style={styles.card}
      onPress={onPress}
    >
      <Column gap="xs" style={styles.body}>
        <Row isWrapping gap="sm" justify="space-between" align="flex-start">
          <View style={styles.name}>
            <Text variant="subheading">{getStationName(checkpoint)}</Text>
            {!isOnlyLeg(leg) && (
              <Text variant="caption" color="textMuted">
                {labels.describeProgress(leg)}
              </Text>
            )}
          </View>
          <View>
            <Text variant="heading">{labels.formatClock(leg.arrivalS)}</Text>
            <Text variant="caption" color="textMuted">
              {labels.describeArrivalRange(leg)}
            </Text>
          </View>
        </Row>
        {checkpoint && <FacilityBadges leg={leg} />}
        {checkpoint?.note ? (
          <View style={styles.extra}>
            <IconLabel icon={NotebookPen} variant="body" label={checkpoint.note} />
          </View>
        ) : null}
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
  name: {maxWidth: '100%', gap: 2},
  extra: {marginTop: spacing.xs},
  strip: {paddingHorizontal: spacing.md, paddingVertical: spacing.sm},
}));
