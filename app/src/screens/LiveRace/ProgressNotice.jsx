import {MINUTE_MS, isLateStartLikely} from '@ridgepace/shared';
import Clock from 'lucide-react-native/icons/clock';
import Repeat from 'lucide-react-native/icons/repeat';
import {useTranslation} from 'react-i18next';
import {Button, Notice, Row, useAction} from '../../components/index.js';
import {useLiveRaceActions} from '../../data/live/race/useLiveRace.js';
import {useProgressCorrections} from '../../data/live/race/useProgressCorrections.js';
import {describeCorrection} from '../../i18n/describeCorrection.js';
import {formatRaceTime} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {useTheme} from '../../theme/index.js';

const MOVED_START_NOTICE_MS = 15 * MINUTE_MS;
const GROW = {flexGrow: 1, flexShrink: 1};

function ActionRow({children}) {
  const {spacing} = useTheme();
  return (
    <Row
      isWrapping
      gap="sm"
      style={{alignSelf: 'stretch', marginTop: spacing.sm, marginBottom: spacing.md}}
    >
      {children}
    </Row>
  );
}

/** Asks the runner to confirm a lap that the matcher had to estimate. */
function UncertainLapNotice({recording, plan, onChange}) {
  const {t} = useTranslation();
  const formatters = useUnitFormatters();
  const {correctProgress} = useLiveRaceActions();
  const {corrections, nearestIndex} = useProgressCorrections({recording, plan}, formatters.units);
  const current = corrections[nearestIndex];
  if (!current) return null;
  return (
    <Notice
      tone="warning"
      icon={Repeat}
      title={t('live.uncertain.title', {position: describeCorrection(current, plan, formatters)})}
      message={t('live.uncertain.message')}
    >
      <ActionRow>
        <Button
          variant="secondary"
          label={t('live.uncertain.confirm')}
          style={GROW}
          onPress={() => correctProgress(current)}
        />
        <Button
          variant="secondary"
          label={t('live.uncertain.change')}
          style={GROW}
          onPress={onChange}
        />
      </ActionRow>
    </Notice>
  );
}

/** Offers the scheduled start to a runner who began recording in mid-race. */
function LateStartNotice({recording, plan}) {
  const {t} = useTranslation();
  const {setActualStart} = useLiveRaceActions();
  const scheduledMs = recording.details.start.expectedMs;
  const [applyScheduledStart, isPending] = useAction(() => setActualStart(scheduledMs));
  const time = formatRaceTime(plan.race, scheduledMs);
  return (
    <Notice icon={Clock} title={t('live.lateStart.title')} message={t('live.lateStart.message')}>
      <ActionRow>
        <Button
          variant="secondary"
          label={t('live.lateStart.action', {time})}
          isPending={isPending}
          style={GROW}
          onPress={applyScheduledStart}
        />
      </ActionRow>
    </Notice>
  );
}

/** Says for a while that the clock counts from another time than the runner would assume. */
function MovedStartNotice({recording: {startMs, createdMs, details}, plan, nowMs, onChange}) {
  const {t} = useTranslation();
  const {source} = details.start;
  const isMoved = source === 'line' || (source === 'schedule' && createdMs - startMs > MINUTE_MS);
  if (!isMoved || nowMs - Math.max(startMs, createdMs) > MOVED_START_NOTICE_MS) return null;
  const time = formatRaceTime(plan.race, startMs);
  return (
    <Notice icon={Clock} message={t(`live.movedStart.${source}`, {time})}>
      <Button variant="link" label={t('live.actualStart.change')} onPress={onChange} />
    </Notice>
  );
}

/** One doubt about the start or the lap at a time. `onSheetChange` opens the sheet that corrects it. */
export function ProgressNotice({liveRace, onSheetChange}) {
  const {recording, plan, nowMs} = liveRace;
  const {uncertainSinceMs, guard} = recording.details;
  if (isLateStartLikely(plan, recording, nowMs)) return <LateStartNotice {...liveRace} />;
  if (uncertainSinceMs && !guard.hold)
    return <UncertainLapNotice {...liveRace} onChange={() => onSheetChange('correction')} />;
  return <MovedStartNotice {...liveRace} onChange={() => onSheetChange('start')} />;
}
