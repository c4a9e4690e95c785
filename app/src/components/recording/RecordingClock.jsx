import {MINUTE_MS, getActiveS} from '@ridgepace/shared';
import Pause from 'lucide-react-native/icons/pause';
import Satellite from 'lucide-react-native/icons/satellite';
import {useTranslation} from 'react-i18next';
import {useRecorderState, useRecordingNowMs} from '../../data/live/recorder/useRecording.js';
import {formatDurationWithUnits, formatStopwatch} from '../../i18n/formatters.js';
import {Badge, Column, Row, Text} from '../index.js';

const MAX_DISPLAY_LENGTH = '00:00:00'.length;

function StatusBadge({recording: {pausedAtMs, lastFix, isGpsOff}, nowMs}) {
  const {t} = useTranslation();
  const {locationStatus} = useRecorderState();
  if (isGpsOff) return <Badge label={t('live.gps.unused')} />;
  if (pausedAtMs !== null) return <Badge tone="warning" icon={Pause} label={t('live.paused')} />;
  if (locationStatus !== 'granted' && locationStatus !== 'foregroundOnly')
    return <Badge tone="danger" icon={Satellite} label={t('live.gps.off')} />;
  if (!lastFix) return <Badge tone="warning" icon={Satellite} label={t('live.gps.searching')} />;
  const ageMs = nowMs - lastFix.timeMs;
  if (ageMs < MINUTE_MS) return <Badge tone="accent" icon={Satellite} label={t('live.gps.good')} />;
  const label = t('live.gps.lost', {duration: formatDurationWithUnits(ageMs / 1000)});
  return <Badge tone="warning" icon={Satellite} label={label} />;
}

/** The running time of `recording`, or the countdown to its start, with the state of the GPS. */
export function RecordingClock({recording, label, isSecondary}) {
  const {t} = useTranslation();
  const nowMs = useRecordingNowMs(recording);
  const waitS = Math.ceil((recording.startMs - nowMs) / 1000);
  const text = formatStopwatch(waitS > 0 ? waitS : getActiveS(recording, nowMs));
  return (
    <Column gap="none">
      <Row isWrapping gap="xs" justify="space-between">
        <Text variant="caption" color="textMuted">
          {waitS > 0 ? t('live.startsIn') : label}
        </Text>
        <StatusBadge recording={recording} nowMs={nowMs} />
      </Row>
      <Text
        role="timer"
        variant={isSecondary || text.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
      >
        {text}
      </Text>
    </Column>
  );
}
