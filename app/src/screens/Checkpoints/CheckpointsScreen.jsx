import {useNavigation} from '@react-navigation/native';
import {findCutoffFaults, resolveCutoffS} from '@ridgepace/shared';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import Medal from 'lucide-react-native/icons/medal';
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
  Notice,
  Row,
  Screen,
  Text,
  useAction,
} from '../../components/index.js';
import {PlanScreenFrame} from '../../components/racePlan/PlanScreenFrame.jsx';
import {StationSheet} from '../../components/racePlan/StationSheet.jsx';
import {useRacePlanActions} from '../../data/racePlan/useRacePlanActions.js';
import {
  useCheckpointPartition,
  useFinishCutoff,
  usePastFinishers,
} from '../../data/racePlan/useRacePlanRecords.js';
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

function ReviewNotice({raceId, checkpoints}) {
  const {t} = useTranslation();
  const {saveCheckpoints} = useRacePlanActions(raceId);
  const doubtful = checkpoints.filter(checkpoint => checkpoint.needsReview);
  const [confirmDistances] = useAction(() =>
    saveCheckpoints(doubtful.map(({id}) => ({id, needsReview: false}))),
  );
  if (doubtful.length === 0) return null;
  return (
    <Notice tone="warning" message={t('racePlan.notices.needsReview', {count: doubtful.length})}>
      <Button
        variant="link"
        label={t('racePlan.notices.confirmReview')}
        onPress={confirmDistances}
      />
    </Notice>
  );
}

function TableLinks({raceId, hasCheckpoints}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const finisherCount = usePastFinishers(raceId).length;
  return (
    <ListGroup>
      <ListRow
        icon={ClipboardPaste}
        title={t('planTables.title')}
        subtitle={t(hasCheckpoints ? 'planTables.updateTeaser' : 'planTables.teaser')}
        onPress={() => navigation.navigate('CheckpointTable', {raceId})}
      />
      {(hasCheckpoints || finisherCount > 0) && (
        <ListRow
          icon={Medal}
          title={t('planTables.finishers.title')}
          subtitle={t('planTables.finishers.teaser', {count: finisherCount})}
          onPress={() => navigation.navigate('PastFinishers', {raceId})}
        />
      )}
    </ListGroup>
  );
}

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

  const cutoffFaults = findCutoffFaults(
    [...onCourse, {distanceM: race.distanceM, cutoff: finishCutoff}].map(({distanceM, cutoff}) => ({
      distanceM,
      cutoffS: resolveCutoffS(race, cutoff),
    })),
  );

  function renderWarning(index) {
    const fault = cutoffFaults.find(candidate => candidate.index === index);
    const warning = joinDetails([
      onCourse[index]?.needsReview && t('racePlan.checkpoints.needsReview'),
      fault && t('racePlan.cutoff.status.suspect'),
      fault && t(`racePlan.cutoff.faults.${fault.code}`),
    ]);
    return warning ? (
      <Text variant="captionStrong" color="warning">
        {warning}
      </Text>
    ) : null;
  }

  const renderRow = (checkpoint, {subtitle, ...rowProps}) => (
    <ListRow
      key={checkpoint.id}
      title={checkpoint.name}
      subtitle={joinDetails([formatDistance(checkpoint.distanceM), subtitle])}
      onPress={() => setEditedStation({checkpoint})}
      {...rowProps}
    />
  );

  const tableLinks = <TableLinks raceId={race.id} hasCheckpoints={onCourse.length > 0} />;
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
      <ReviewNotice raceId={race.id} checkpoints={onCourse} />
      {onCourse.length === 0 && tableLinks}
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
            children: renderWarning(index),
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
        >
          {renderWarning(onCourse.length)}
        </ListRow>
        {beyondFinish.map(checkpoint =>
          renderRow(checkpoint, {
            icon: TriangleAlert,
            color: 'warning',
            subtitle: t('racePlan.checkpoints.beyondFinish'),
          }),
        )}
      </ListGroup>
      {onCourse.length > 0 && tableLinks}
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
