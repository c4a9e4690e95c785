import {getActiveS} from '@ridgepace/shared';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {useRecorderState, useRecordingNowMs} from '../../data/live/recorder/useRecording.js';
import {formatStopwatch} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {defineStyles} from '../../theme/index.js';
import {Column, DenseText, Icon, Text, Touchable} from '../index.js';

/** The strip above the tab bar that leads back to a race or workout in progress. */
export function ActiveBanner({icon, title, status, clockText, isWarning, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      testID="active-banner"
      accessibilityHint={t('live.banner.hint')}
      style={[styles.banner, isWarning && styles.warning]}
      onPress={onPress}
    >
      <Icon icon={icon} color="onAccent" size={22} />
      <DenseText>
        <Column flex={1} gap="none">
          <Text variant="bodyStrong" color="onAccent" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="onAccent" numberOfLines={1}>
            {status}
          </Text>
        </Column>
        <Text variant="subheading" color="onAccent">
          {clockText}
        </Text>
      </DenseText>
      <Icon icon={ChevronRight} color="onAccent" />
    </Touchable>
  );
}

function selectBannerState({recording, locationStatus, storageStatus}) {
  if (recording.endMs !== null || storageStatus === 'full') return 'unsaved';
  if (recording.isGpsOff) return 'withoutGps';
  if (locationStatus !== 'granted') return 'noLocation';
  if (recording.pausedAtMs !== null) return 'paused';
  return recording.details.isOffCourse ? 'offCourse' : 'recording';
}

export function RecordingBanner({recording, distanceM, ...props}) {
  const {t} = useTranslation();
  const {formatDistance} = useUnitFormatters();
  const state = selectBannerState({...useRecorderState(), recording});
  return (
    <ActiveBanner
      title={recording.name}
      status={t(`live.banner.${state}`, {distance: formatDistance(distanceM)})}
      clockText={formatStopwatch(getActiveS(recording, useRecordingNowMs(recording)))}
      isWarning={state !== 'recording' && state !== 'withoutGps'}
      {...props}
    />
  );
}

const useStyles = defineStyles(({colors, spacing}) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.accent,
  },
  warning: {backgroundColor: colors.warning},
}));
