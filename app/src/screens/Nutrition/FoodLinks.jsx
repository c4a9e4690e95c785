import {useNavigation} from '@react-navigation/native';
import {hasOwnFood} from '@ridgepace/shared';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Sandwich from 'lucide-react-native/icons/sandwich';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow} from '../../components/index.js';
import {joinDetails} from '../../i18n/formatters.js';

export function FoodLinks({raceId, food}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const summary = joinDetails([
    food.mix.length > 0 && t('food.mix.productCount', {count: food.mix.length}),
    food.meals.size > 0 && t('food.meals.stationCount', {count: food.meals.size}),
  ]);
  return (
    <ListGroup>
      <ListRow
        icon={Sandwich}
        title={t('food.title')}
        subtitle={hasOwnFood(food) ? summary : t('food.teaser')}
        onPress={() => navigation.navigate('MyFood', {raceId})}
      />
      <ListRow
        icon={ListChecks}
        title={t('kit.title')}
        subtitle={t('kit.teaser')}
        onPress={() => navigation.navigate('Kit', {raceId})}
      />
    </ListGroup>
  );
}
