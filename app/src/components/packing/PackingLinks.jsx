import {useNavigation} from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Utensils from 'lucide-react-native/icons/utensils';
import {useTranslation} from 'react-i18next';
import {useBags} from '../../data/packing/usePacking.js';
import {ListGroup, ListRow} from '../index.js';

/** Links to what a race plan's `legs` need. The checklists appear once the race has a bag, an item or a tick. `children` are further rows. */
export function PackingLinks({raceId, legs, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {bags, hasItems, checkedCount, entryCount} = useBags(raceId, legs);
  return (
    <ListGroup>
      <ListRow
        icon={Utensils}
        title={t('nutrition.title')}
        subtitle={t('nutrition.teaser')}
        onPress={() => navigation.navigate('Nutrition', {raceId})}
      />
      {(bags.length > 1 || hasItems || checkedCount > 0) && (
        <ListRow
          icon={ListChecks}
          title={t('kit.title')}
          subtitle={t('kit.progress', {checked: checkedCount, total: entryCount})}
          onPress={() => navigation.navigate('Kit', {raceId})}
        />
      )}
      {children}
    </ListGroup>
  );
}
