import {useNavigation} from '@react-navigation/native';
import {resolveCutoffS} from '@ridgepace/shared';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ElevationProfile} from '../../components/charts/ElevationProfile.jsx';
import {ProfilePin} from '../../components/charts/ProfilePin.jsx';
import {
  Button,
  Card,
  EmptyState,
  Icon,
  ListGroup,
  ListRow,
  Row,
  Screen,
} from '../../components/index.js';
import {PlanScreenFrame} from '../../components/racePlan/PlanScreenFrame.jsx';
import {StationSheet} from '../../components/racePlan/StationSheet.jsx';
import {useCheckpointPartition, useFinishCutoff} from '../../data/racePlan/useRacePlanRecords.js';
import {useWaypointChoices} from '../../data/racePlan/useWaypointChoices.js';
import {joinDetails} from '../../i18n/formatters.js';
import {
  describeFacilities,
  describeStop,
  listProfileMarkers,
} from '../../i18n/racePlan/planLabels.js';
import {createClockFormatters} from '../../i18n/racePlan/timeLabels.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {listAvailablePasses} from './WaypointRow.jsx';

const BUTTON_STYLE = {flexGrow: 1};

function CheckpointsContent({planning, screenProps}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDistance} = useUnitFormatters();
  const {race, course, profile} = planning;
  const {onCourse, beyondFinish} = useCheckpointPartition(race.id);
  const markers = useMemo(() => listProfileMarkers(onCourse), [onCourse]);
  const finishCutoff = useFinishCutoff(race.id);
  const canPickWaypoints = useWaypointChoices(planning).some(
    choice => listAvailablePasses(choice).length > 0,
  );
  const [editedStation, setEditedStation] = useState(null);
  const {formatClock} = createClockFormatters(race);
  const describeCutoff = cutoff =>
    cutoff && t('racePlan.cutoff.at', {time: formatClock(resolveCutoffS(race, cutoff))});

  const renderRow = (checkpoint, {subtitle, ...rowProps}) => (
    <ListRow
      key={checkpoint.id}
      title={checkpoint.name}
      subtitle={joinDetails([formatDistance(checkpoint.distanceM), subtitle])}
      onPress={() => setEditedStation({checkpoint})}
      {...rowProps}
    />
  );

  const footer = (
    <Row isWrapping gap="sm">
      <Button
        variant={canPickWaypoints ? 'secondary' : 'primary'}
        label={t(canPickWaypoints ? 'racePlan.checkpoints.addByHand' : 'racePlan.form.addTitle')}
        style={BUTTON_STYLE}
        onPress={() => setEditedStation({checkpoint: {}})}
      />
      {canPickWaypoints && (
        <Button
          label={t('racePlan.waypoints.title')}
          style={BUTTON_STYLE}
          onPress={() => navigation.navigate('WaypointPicker', {raceId: race.id})}
        />
      )}
    </Row>
  );

  return (
    <Screen {...screenProps} footer={footer}>
      {onCourse.length + beyondFinish.length === 0 && (
        <EmptyState
          icon={MapPin}
          title={t('racePlan.checkpoints.emptyTitle')}
          message={t('racePlan.checkpoints.emptyMessage')}
        />
      )}
      {course && onCourse.length > 0 && (
        <Card>
          <ElevationProfile profile={profile} height={144} markers={markers} />
        </Card>
      )}
      <ListGroup>
        {onCourse.map((checkpoint, index) =>
          renderRow(checkpoint, {
            leading: <ProfilePin label={index + 1} />,
            subtitle: joinDetails([
              describeCutoff(checkpoint.cutoff),
              describeStop(checkpoint.stopMinutes * 60),
              describeFacilities(checkpoint),
            ]),
          }),
        )}
        <ListRow
          leading={<Icon icon={Flag} color="textMuted" />}
          title={t('racePlan.finish')}
          subtitle={joinDetails([
            formatDistance(race.distanceM),
            describeCutoff(finishCutoff) ?? t('racePlan.cutoff.addFinish'),
          ])}
          onPress={() => setEditedStation({checkpoint: null})}
        />
        {beyondFinish.map(checkpoint =>
          renderRow(checkpoint, {
            icon: TriangleAlert,
            color: 'warning',
            subtitle: t('racePlan.checkpoints.beyondFinish'),
          }),
        )}
      </ListGroup>
      {editedStation && (
        <StationSheet
          planning={planning}
          {...editedStation}
          onClose={() => setEditedStation(null)}
        />
      )}
    </Screen>
  );
}

export function CheckpointsScreen({route}) {
  const {t} = useTranslation();
  return (
    <PlanScreenFrame
      {...route.params}
      title={t('racePlan.checkpoints.title')}
      Content={CheckpointsContent}
    />
  );
}
