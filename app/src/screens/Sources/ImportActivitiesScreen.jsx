import {REFERENCE_RULES, selectReference} from '@ridgepace/shared';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {Column, ListGroup, ListRow, Screen, Text} from '../../components/index.js';
import {FileImportCard} from '../../components/sources/FileImportCard.jsx';
import {SourceConnections} from '../../components/sources/SourceConnections.jsx';
import {useActivities} from '../../data/activities/useActivities.js';
import {useNowMs} from '../../data/useClock.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

function TrainingDataSummary() {
  const {t} = useTranslation();
  const {units, formatDistance} = useUnitFormatters();
  const distance = formatDistance(REFERENCE_RULES.minDistanceM, units === 'km' ? 0 : 2);
  const {qualifyingCount} = selectReference({activities: useActivities(), nowMs: useNowMs()});
  const status = qualifyingCount < REFERENCE_RULES.minActivityCount ? 'insufficient' : 'sufficient';
  return (
    <Text color="textMuted">
      {t(`sources.import.${status}`, {...REFERENCE_RULES, distance, qualifyingCount})}
    </Text>
  );
}

export function ImportActivitiesScreen({route, navigation}) {
  const {t} = useTranslation();
  // Files from another app are already being imported, so their card leads.
  const {isFileFirst = false} = route.params ?? {};
  return (
    <Screen title={t('sources.import.title')}>
      <TrainingDataSummary />
      <Column gap="sm">
        {isFileFirst && <FileImportCard />}
        <SourceConnections
          onConnected={() => navigation.isFocused() && navigation.navigate('ImportProgress')}
        />
        {!isFileFirst && <FileImportCard />}
        <ListGroup>
          <ListRow
            icon={Pencil}
            title={t('sources.import.manualTitle')}
            subtitle={t('sources.import.manualDescription')}
            onPress={() => navigation.navigate('ActivityForm')}
          />
        </ListGroup>
      </Column>
    </Screen>
  );
}
