import {useNavigation} from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow} from '../../components/index.js';

export function ResultPrompt({race}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon={Flag}
        title={t('home.resultPrompt.title', {name: race.name})}
        subtitle={t('home.resultPrompt.message')}
        onPress={() => navigation.navigate('ResultEntry', {raceId: race.id})}
      />
    </ListGroup>
  );
}
