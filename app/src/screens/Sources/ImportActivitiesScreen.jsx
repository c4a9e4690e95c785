import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {REFERENCE_RULES} from '@ridgepace/shared';
import {Column, ListGroup, ListRow, Screen, Text} from '../../components/index.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {FileImportCard} from './FileImportCard.jsx';
import {SourceConnections} from './SourceConnections.jsx';

export function ImportActivitiesScreen({navigation}) {
  const {t} = useTranslation();
  const {units, formatDistance} = useUnitFormatters();
  const distance = formatDistance(REFERENCE_RULES.minDistanceM, units === 'km' ? 0 : 1);
  return (
    <Screen title={t('sources.import.title')}>
      <Text color="textMuted">
        {t('sources.import.introduction', {...REFERENCE_RULES, distance})}
      </Text>
      <Column gap="sm">
        <SourceConnections
          onConnected={() => navigation.isFocused() && navigation.navigate('ImportProgress')}
        />
        <FileImportCard />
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
