import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {Column, ListGroup, ListRow, Screen} from '../../components/index.js';
import {FileImportCard} from '../../components/sources/FileImportCard.jsx';
import {SourceConnections} from '../../components/sources/SourceConnections.jsx';
import {TrainingDataSummary} from '../../components/sources/TrainingDataSummary.jsx';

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
