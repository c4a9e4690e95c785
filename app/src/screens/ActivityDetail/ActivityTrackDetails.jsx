import {useTranslation} from 'react-i18next';
import {ElevationProfile} from '../../components/charts/ElevationProfile.jsx';
import {Button, Card, LoadingState, Notice, Section} from '../../components/index.js';
import {RouteConsentNotice} from '../../components/sources/HealthNotices.jsx';
import {describeError} from '../../i18n/describeError.js';
import {ActivitySplits} from './ActivitySplits.jsx';
import {HeartRateChart} from './HeartRateChart.jsx';

/** The elevation profile, heart rate and splits of `activity`, for the results of `useActivityTrack` and `useTrackDetails`. */
export function ActivityTrackDetails({
  activity,
  details,
  isLoading,
  error: trackError,
  reloadTrack,
}) {
  const {t} = useTranslation();
  const {profile, heartRateCurve, splits} = details.value ?? {};
  const error = trackError ?? details.error;

  if (isLoading || details.isLoading) return <LoadingState />;
  if (error?.code === 'healthRouteLocked')
    return <RouteConsentNotice error={error} onGranted={reloadTrack} />;
  if (error) {
    return (
      <Notice
        tone="warning"
        title={t('activities.detail.trackFailed')}
        message={describeError(error)}
      >
        <Button variant="link" label={t('common.retry')} onPress={reloadTrack} />
      </Notice>
    );
  }
  return (
    <>
      {profile && (
        <Section title={t('activities.detail.profile')}>
          <Card>
            <ElevationProfile isScrubbable hasLegend profile={profile} height={130} />
          </Card>
        </Section>
      )}
      {heartRateCurve && (
        <Section title={t('activities.heartRate.title')}>
          <Card>
            <HeartRateChart curve={heartRateCurve} averageBpm={activity.averageHeartRateBpm} />
          </Card>
        </Section>
      )}
      {splits && <ActivitySplits splits={splits} />}
    </>
  );
}
