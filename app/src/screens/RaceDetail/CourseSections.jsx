import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {listMainClimbs} from '@ridgepace/shared';
import {ElevationProfile} from '../../components/charts/ElevationProfile.jsx';
import {Button, Card, LoadingState, Notice, Section} from '../../components/index.js';
import {describeError} from '../../i18n/describeError.js';
import {MainClimbs} from './MainClimbs.jsx';

function ProfileAndClimbs({course, profile}) {
  const {t} = useTranslation();
  const climbs = useMemo(() => listMainClimbs(course, profile), [course, profile]);
  const markers = useMemo(
    () => climbs.map((climb, index) => ({distanceM: climb.toM, label: index + 1})),
    [climbs],
  );
  return (
    <>
      <Section title={t('races.detail.profile')}>
        <Card>
          <ElevationProfile
            profile={profile}
            markers={markers}
            height={180}
            isScrubbable
            hasLegend
          />
        </Card>
      </Section>
      {climbs.length > 0 && <MainClimbs climbs={climbs} />}
    </>
  );
}

/** The profile and climbs, or why the course cannot be read. The other props come from useCourse. */
export function CourseSections({raceId, course, profile, isLoading, error}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (isLoading) return <LoadingState height={380} />;
  if (course) return <ProfileAndClimbs course={course} profile={profile} />;
  if (!error) return null;
  return (
    <Notice tone="warning" message={describeError(error)}>
      <Button
        variant="link"
        label={t('races.detail.addCourse')}
        onPress={() => navigation.navigate('RaceForm', {raceId})}
      />
    </Notice>
  );
}
