import {useTranslation} from 'react-i18next';
import {ListGroup, Section, Text, useAction} from '../../components/index.js';
import {SupplyLineRow} from '../../components/packing/CheckRows.jsx';
import {useServices} from '../../data/contexts.js';
import {useShoppingList} from '../../data/packing/usePacking.js';
import {formatDurationWithUnits} from '../../i18n/formatters.js';
import {describeSupplyLine} from '../../i18n/racePlan/supplyLabels.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

export function ShoppingSection({race, packing}) {
  const {t} = useTranslation();
  const formatters = useUnitFormatters();
  const {shareSheet} = useServices();
  const lines = useShoppingList(race.id, packing);
  const [shareList] = useAction(() => {
    const title = t('food.shopping.subject', {name: race.name});
    const message = [title, ...lines.map(line => describeSupplyLine(line, formatters))].join('\n');
    return shareSheet.shareText({title, message});
  });
  if (lines.length === 0) return null;
  return (
    <Section
      testID="shopping-list"
      title={t('food.shopping.title')}
      action={{label: t('food.shopping.share'), onPress: shareList}}
    >
      <ListGroup>
        {lines.map(line => (
          <SupplyLineRow key={line.id} raceId={race.id} line={line} />
        ))}
      </ListGroup>
      <Text variant="caption" color="textMuted">
        {t('food.shopping.hint', {
          time: formatDurationWithUnits(packing.durationS),
          slowTime: formatDurationWithUnits(packing.reserveUntilS),
        })}
      </Text>
    </Section>
  );
}
