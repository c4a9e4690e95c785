import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {buildCourse, createRaceProfile} from '@ridgepace/shared';
import {ElevationProfile} from '../../components/charts/ElevationProfile.jsx';
import {Button, Card, LoadingState, Notice, Section} from '../../components/index.js';
import {describeError} from '../../i18n/describeError.js';
import {ActivitySplits} from './ActivitySplits.jsx';

/** Returns null without elevations, or if the position never changes, as on a treadmill. */
function buildTrackProfile(track) {
  if (!track?.lats || !track.elevationsM) return null;
  try {
    const course = buildCourse(track);
    return createRaceProfile(course, course);
  } catch (error) {
    if (error.code === 'gpxTooFewPoints' || error.code === 'gpxNoElevation') return null;
    throw error;
  }
}

/** The elevation profile and splits for a result of `useActivityTrack`. */
export function ActivityTrackDetails({track, isLoading, error, reloadTrack}) {
  const {t} = useTranslation();
  const profile = useMemo(() => buildTrackProfile(track), [track]);

  if (isLoading) return <LoadingState />;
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
            <ElevationProfile isScrubbable profile={profile} height={130} />
          </Card>
        </Section>
      )}
      {track && <ActivitySplits track={track} />}
    </>
  );
}
