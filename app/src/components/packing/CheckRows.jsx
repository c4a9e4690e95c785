import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {usePackingActions} from '../../data/packing/usePacking.js';
import {describeSupplyLine, formatLineAmount} from '../../i18n/racePlan/supplyLabels.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {useTheme} from '../../theme/index.js';
import {Icon, ListRow, Row, SelectionIcon, Text, Touchable, useErrorToast} from '../index.js';

/** A row with a round tick. `onChange` is asynchronous. `edit` is `{label, onPress}` for a pencil button. */
export function CheckRow({isChecked, onChange, edit, ...props}) {
  const {spacing} = useTheme();
  const showErrorToast = useErrorToast();
  return (
    <Row gap="none">
      <View style={{flex: 1}}>
        <ListRow
          role="checkbox"
          aria-checked={isChecked}
          color={isChecked ? 'textMuted' : 'text'}
          leading={<SelectionIcon isSelected={isChecked} />}
          trailing={false}
          onPress={() => onChange(!isChecked).catch(showErrorToast)}
          {...props}
        />
      </View>
      {edit && (
        <Touchable
          aria-label={edit.label}
          style={{alignItems: 'center', justifyContent: 'center', marginRight: -spacing.md}}
          onPress={edit.onPress}
        >
          <Icon icon={Pencil} color="textMuted" size={18} />
        </Touchable>
      )}
    </Row>
  );
}

/** A `line` of `useBags` or `useShoppingList`. */
export function SupplyLineRow({raceId, line}) {
  const {t} = useTranslation();
  const formatters = useUnitFormatters();
  const {checkSupplyLine} = usePackingActions(raceId);
  const {kind, amount, reserve, checkedAmount, isChecked} = line;
  return (
    <CheckRow
      title={describeSupplyLine(line, formatters)}
      isChecked={isChecked}
      onChange={isNowChecked => checkSupplyLine(line, isNowChecked)}
    >
      {checkedAmount > 0 && !isChecked && (
        <Text variant="captionStrong" color="warning">
          {t('kit.shortfall', {
            amount: formatLineAmount(kind, amount + reserve - checkedAmount, formatters),
          })}
        </Text>
      )}
    </CheckRow>
  );
}
