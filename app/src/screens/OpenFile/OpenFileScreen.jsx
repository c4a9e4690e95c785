import {useIsFocused} from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import Mountain from 'lucide-react-native/icons/mountain';
import Plus from 'lucide-react-native/icons/plus';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ContourBackdrop} from '../../components/charts/ContourLines.jsx';
import {
  ErrorState,
  HeroCard,
  ListGroup,
  ListRow,
  LoadingState,
  Screen,
  Section,
  Text,
  useErrorToast,
} from '../../components/index.js';
import {useDelivery} from '../../data/incomingFiles/useIncomingFiles.js';
import {useRaceGroups} from '../../data/races/useRaceGroups.js';
import {formatDate, joinDetails} from '../../i18n/formatters.js';

function PurposeChoice({fileName, isCourse, races, onImport, onOpenCourse}) {
  const {t} = useTranslation();
  return (
    <>
      <HeroCard artwork={<ContourBackdrop />}>
        <Text role="heading" aria-level={2} variant="heading">
          {t(isCourse ? 'device.openFile.whichRace' : 'device.openFile.question')}
        </Text>
        <Text color="textMuted" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </Text>
      </HeroCard>
      {!isCourse && (
        <Section title={t('device.openFile.activity')}>
          <ListGroup>
            <ListRow icon={Footprints} title={t('device.openFile.import')} onPress={onImport} />
          </ListGroup>
        </Section>
      )}
      <Section title={t('device.openFile.course')}>
        <ListGroup>
          <ListRow
            icon={Plus}
            title={t('device.openFile.newRace')}
            onPress={() => onOpenCourse()}
          />
          {races.map(race => (
            <ListRow
              key={race.id}
              icon={Mountain}
              title={race.name}
              subtitle={joinDetails([
                formatDate(race.date, 'medium'),
                race.course && t('device.openFile.replaces'),
              ])}
              onPress={() => onOpenCourse(race.id)}
            />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}

/** Leads a file from another app into the activity import or the race form. It asks only what it must. */
export function OpenFileScreen({route, navigation}) {
  const {t} = useTranslation();
  const {deliveryId} = route.params;
  const {fileName, purpose, isLoading, error, importActivities, discardFiles} =
    useDelivery(deliveryId);
  const races = useRaceGroups().targets.flatMap(({race, status}) =>
    status === 'planned' ? race : [],
  );
  const isFocused = useIsFocused();
  const showErrorToast = useErrorToast();
  const isHandedOverRef = useRef(false);
  const isDecided = purpose === 'activity' || (purpose === 'course' && races.length === 0);

  function startImport() {
    importActivities().catch(showErrorToast);
    navigation.replace('ImportActivities', {isFileFirst: true});
  }

  function openCourse(raceId) {
    isHandedOverRef.current = true;
    navigation.replace('RaceForm', {raceId, deliveryId});
  }

  const applyPurpose = useEffectEvent(() =>
    purpose === 'activity' ? startImport() : openCourse(),
  );
  useEffect(() => {
    if (isDecided && isFocused) applyPurpose();
  }, [isDecided, isFocused]);

  // A later delivery can cover this screen before it has read its file.
  const importInBackground = useEffectEvent(() => importActivities().catch(showErrorToast));
  useEffect(() => {
    if (purpose === 'activity') importInBackground();
  }, [purpose]);

  const releaseFiles = useEffectEvent(() => !isHandedOverRef.current && discardFiles());
  useEffect(() => () => void releaseFiles(), []);

  return (
    <Screen title={t('device.openFile.title')}>
      {(isLoading || isDecided) && <LoadingState />}
      {error && <ErrorState message={t('device.openFile.unreadable')} />}
      {!isLoading && !isDecided && !error && (
        <PurposeChoice
          fileName={fileName}
          isCourse={purpose === 'course'}
          races={races}
          onImport={startImport}
          onOpenCourse={openCourse}
        />
      )}
    </Screen>
  );
}
