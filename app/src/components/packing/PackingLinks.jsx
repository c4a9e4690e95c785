import {useNavigation} from '@react-navigation/native';
import Backpack from 'lucide-react-native/icons/backpack';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {useTranslation} from 'react-i18next';
import {useBags} from '../../data/packing/usePacking.js';
import {formatDurationWithUnits} from '../../i18n/formatters.js';
import {summarizeSupplies} from '../../i18n/racePlan/supplyLabels.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {ListGroup, ListRow} from '../index.js';

/** What a race `plan` packs. The checklists appear once the race has a bag, an item or a tick. `children` are further rows. */
export function PackingLinks({raceId, plan: {packing, legs}, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatters = useUnitFormatters();
  const {bags, hasItems, checkedCount, entryCount} = useBags(raceId, legs);
  // A single leg shows these totals itself.
  const nutritionTexts =
    legs.length > 1
      ? {
          title: t('nutrition.packing.title', {time: formatDurationWithUnits(packing.durationS)}),
          subtitle: summarizeSupplies(packing.supplies, formatters),
        }
      : {title: t('nutrition.title'), subtitle: t('nutrition.teaser')};
  return (
    <ListGroup>
      <ListRow
        icon={Backpack}
        {...nutritionTexts}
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
