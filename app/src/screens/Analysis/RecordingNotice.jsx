import {
  findRaceActivities,
  getLinkFields,
  getRaceWallClock,
  measureRecordings,
} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {Button, Notice, useAction} from '../../components/index.js';
import {RouteConsentNotice} from '../../components/sources/HealthNotices.jsx';
import {useResultActions, useOfferedRecordings} from '../../data/results/useResultEntry.js';
import {getActivityTitle} from '../../i18n/describeActivity.js';
import {describeError} from '../../i18n/describeError.js';
import {formatDate, formatDuration, joinDetails} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

function RecordingOffer({race, recordings}) {
  const {t} = useTranslation();
  const {formatDistance} = useUnitFormatters();
  const {saveResult} = useResultActions(race);
  const {distanceM, elapsedS} = measureRecordings(recordings);
  const {date} = getRaceWallClock(race, Date.parse(recordings[0].startAt));
  const isOtherDay = findRaceActivities(race, recordings).candidates.length === 0;
  const [linkRecordings] = useAction(() =>
    saveResult(getLinkFields(recordings), isOtherDay ? date : race.date),
  );
  const [declineRecordings] = useAction(() => saveResult({declinedActivityId: recordings[0].id}));
  return (
    <Notice
      tone="accent"
      title={t('analysis.recordingOffer.title')}
      message={joinDetails([
        getActivityTitle(recordings[0]),
        formatDate(date, 'dayMonth'),
        formatDistance(distanceM),
        formatDuration(elapsedS),
      ])}
    >
      <Button
        variant="link"
        label={t('analysis.recordingOffer.use', {context: isOtherDay ? 'otherDay' : undefined})}
        onPress={linkRecordings}
      />
      <Button
        variant="link"
        label={t('analysis.recordingOffer.decline')}
        onPress={declineRecordings}
      />
    </Notice>
  );
}

/** For an `analysis` without a recording: offers one that fits, or else says why it has none and what to do. */
export function RecordingNotice({analysis, result, status, error, ...actions}) {
  const {t} = useTranslation();
  const {race, hasSplits, reachedM} = analysis;
  const {onRetry, onEditResult, onPasteSplits} = actions;
  const recordings = useOfferedRecordings(race, result);
  if (recordings.length > 0) return <RecordingOffer race={race} recordings={recordings} />;
  if (reachedM === 0 || (hasSplits && status === 'unlinked')) return null;
  if (error?.code === 'healthRouteLocked')
    return <RouteConsentNotice error={error} onGranted={onRetry} />;
  const isMismatched = status === 'mismatched';
  const editKey = isMismatched ? 'analysis.totalsOnly.check' : 'analysis.totalsOnly.link';
  return (
    <Notice
      tone={error || isMismatched ? 'warning' : 'neutral'}
      title={t('analysis.totalsOnly.title', {context: hasSplits ? 'unused' : undefined})}
      message={t(`analysis.totalsOnly.${status}`, {reason: error && describeError(error)})}
    >
      <Button
        variant="link"
        label={t(error ? 'common.retry' : editKey)}
        onPress={error ? onRetry : onEditResult}
      />
      {!hasSplits && (
        <Button variant="link" label={t('analysis.officialSplits.paste')} onPress={onPasteSplits} />
      )}
    </Notice>
  );
}
