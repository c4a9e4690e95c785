import {isOwnActivity} from '@ridgepace/shared';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DeleteActivityButton} from '../../components/activities/DeleteActivityButton.jsx';
import {
  Button,
  IconButton,
  ListGroup,
  Notice,
  Screen,
  SwitchRow,
  useAction,
} from '../../components/index.js';
import {MissingActivityScreen} from '../../components/MissingRecordScreens.jsx';
import {useActivityLookup} from '../../data/activities/useActivities.js';
import {useActivityActions} from '../../data/activities/useActivityActions.js';
import {useActivityTrack} from '../../data/activities/useActivityTrack.js';
import {useTrackDetails} from '../../data/activities/useTrackDetails.js';
import {useProfile} from '../../data/profile/useProfile.js';
import {getActivityTitle} from '../../i18n/describeActivity.js';
import {ActivityHero} from './ActivityHero.jsx';
import {ActivityMetrics} from './ActivityMetrics.jsx';
import {ActivitySources} from './ActivitySources.jsx';
import {ActivityTrackDetails} from './ActivityTrackDetails.jsx';
import {OmittedPartsNotice} from './OmittedPartsNotice.jsx';

function PredictionUse({activity}) {
  const {t} = useTranslation();
  const [setActivityExcluded] = useAction(useActivityActions().setActivityExcluded);
  if (activity.isIndoor || activity.isUnmeasured) {
    return (
      <Notice message={t(`activities.exclusion.${activity.isIndoor ? 'indoor' : 'unmeasured'}`)} />
    );
  }
  return (
    <ListGroup>
      <SwitchRow
        title={t('activities.exclusion.title')}
        subtitle={t('activities.exclusion.hint')}
        isOn={activity.isExcluded}
        onChange={isExcluded => setActivityExcluded(activity, isExcluded)}
      />
    </ListGroup>
  );
}

function ActivityDetail({activity, navigation}) {
  const {t} = useTranslation();
  // Strava's streams cost shared quota, so they are fetched only on request.
  const [isLocalOnly, setIsLocalOnly] = useState(true);
  const trackResult = useActivityTrack(activity, {isLocalOnly});
  const [shareActivityGpx, isSharing] = useAction(useActivityActions().shareActivityGpx);
  const {track, isLoading, error} = trackResult;
  const details = useTrackDetails(track, useProfile().units);
  const ownMembers = activity.members.filter(isOwnActivity);
  const hasStravaRoute = activity.members.some(
    member => member.source === 'strava' && member.trackPolyline,
  );
  const isTrackAbsent = !track && !isLoading && !error;

  return (
    <Screen
      title={t('activities.detail.title')}
      headerActions={
        ownMembers.length > 0 && (
          <IconButton
            icon={Pencil}
            label={t('activities.form.editTitle')}
            onPress={() => navigation.navigate('ActivityForm', {activityId: ownMembers[0].id})}
          />
        )
      }
    >
      <ActivityHero activity={activity} track={track} />
      {activity.kind !== 'strength' && (
        <>
          <OmittedPartsNotice activity={activity} track={track} />
          <ActivityMetrics
            activity={activity}
            hasHeartRateChart={Boolean(details.value?.heartRateCurve)}
          />
          <ActivityTrackDetails activity={activity} details={details} {...trackResult} />
        </>
      )}
      {hasStravaRoute && isTrackAbsent && isLocalOnly && (
        <Button
          variant="muted"
          label={t('activities.detail.loadTrack')}
          onPress={() => setIsLocalOnly(false)}
        />
      )}
      {isTrackAbsent && !isLocalOnly && <Notice message={t('errors.activityHasNoTrack')} />}
      <ActivitySources activity={activity} />
      {activity.kind !== 'strength' && <PredictionUse activity={activity} />}
      {Boolean(track?.lats || activity.trackPolyline) && (
        <Button
          variant="secondary"
          icon={Share}
          label={t('activities.detail.export')}
          isPending={isSharing}
          onPress={() => shareActivityGpx(activity, getActivityTitle(activity))}
        />
      )}
      {ownMembers.length > 0 && (
        <DeleteActivityButton
          activity={activity}
          members={ownMembers}
          onDeleted={navigation.goBack}
        />
      )}
    </Screen>
  );
}

export function ActivityDetailScreen({route, navigation}) {
  const lookup = useActivityLookup(route.params.activityId);
  if (!lookup.activity) return <MissingActivityScreen lookup={lookup} />;
  return (
    <ActivityDetail
      key={route.params.activityId}
      activity={lookup.activity}
      navigation={navigation}
    />
  );
}
