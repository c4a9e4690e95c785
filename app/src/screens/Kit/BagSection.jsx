import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {Badge, Column, ListGroup, ListRow, Row, Text} from '../../components/index.js';
import {CheckRow, SupplyLineRow} from '../../components/packing/CheckRows.jsx';
import {usePackingActions} from '../../data/packing/usePacking.js';
import {joinDetails} from '../../i18n/formatters.js';
import {describeBagReach, getBagName} from '../../i18n/racePlan/supplyLabels.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {useTheme} from '../../theme/index.js';

const BAG_FLAGS = ['hasCrewAccess', 'hasDropBag'];

/** A titled card of `supplyLines` and `items`. `children` are further rows. */
export function Checklist({
  raceId,
  title,
  captions,
  hasCount = true,
  supplyLines = [],
  items,
  onEditItem,
  children,
}) {
  const {t} = useTranslation();
  const {spacing} = useTheme();
  const {saveItem} = usePackingActions(raceId);
  const entries = [...supplyLines, ...items];
  const checkedCount = entries.filter(entry => entry.isChecked).length;
  const isComplete = checkedCount === entries.length;
  return (
    <Column testID="checklist" gap="sm" style={{paddingTop: spacing.xl}}>
      <Column gap="none">
        <Row isWrapping gap="sm" justify="space-between" style={{rowGap: 0}}>
          <Text role="heading" aria-level={2} variant="subheading">
            {title}
          </Text>
          {hasCount && entries.length > 0 && (
            <Badge
              tone={isComplete ? 'accent' : 'neutral'}
              icon={isComplete && Check}
              label={t('kit.count', {checked: checkedCount, total: entries.length})}
            />
          )}
        </Row>
        {captions.filter(Boolean).map(caption => (
          <Text key={caption} variant="caption" color="textMuted">
            {caption}
          </Text>
        ))}
      </Column>
      <ListGroup>
        {supplyLines.map(line => (
          <SupplyLineRow key={line.id} raceId={raceId} line={line} />
        ))}
        {items.map(item => (
          <CheckRow
            key={item.id}
            title={item.name}
            isChecked={item.isChecked}
            edit={{label: t('kit.form.edit', {name: item.name}), onPress: () => onEditItem(item)}}
            onChange={isChecked => saveItem(item.id, {isChecked})}
          />
        ))}
        {children}
      </ListGroup>
    </Column>
  );
}

export function BagSection({raceId, bag, isOnlyBag, formatClock, onAddItems, onEditItem}) {
  const {t} = useTranslation();
  const formatters = useUnitFormatters();
  const {checkpoint, arrivingLeg, supplyLines, items} = bag;
  const name = getBagName(bag);
  const location =
    checkpoint &&
    joinDetails([
      formatters.formatDistance(arrivingLeg.toM),
      formatClock(arrivingLeg.arrivalS),
      ...BAG_FLAGS.map(flag => checkpoint[flag] && t(`racePlan.flags.${flag}`)),
    ]);
  return (
    <Checklist
      raceId={raceId}
      title={name}
      captions={isOnlyBag ? [] : [location, describeBagReach(bag, formatters)]}
      hasCount={!isOnlyBag}
      supplyLines={supplyLines}
      items={items}
      onEditItem={onEditItem}
    >
      <ListRow
        icon={Plus}
        color="accent"
        title={t('kit.form.add')}
        aria-label={t('kit.form.addTo', {name})}
        trailing={false}
        onPress={() => onAddItems(bag)}
      />
    </Checklist>
  );
}
