import {HOUR_S, findNextMixValue} from '@ridgepace/shared';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Column, Icon, ListGroup, ListRow, Section, Text} from '../../components/index.js';
import {CheckRow} from '../../components/packing/CheckRows.jsx';
import {CopyFromRaceButton} from '../../components/packing/CopyFromRaceButton.jsx';
import {ProductListSheet} from '../../components/packing/ProductListSheet.jsx';
import {ProductSheet} from '../../components/packing/ProductSheet.jsx';
import {Stepper} from '../../components/packing/Stepper.jsx';
import {usePackingActions} from '../../data/packing/usePacking.js';
import {describeInterval, describeNutrients} from '../../i18n/racePlan/supplyLabels.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {useTheme} from '../../theme/index.js';

function MixRow({item, durationS, onEdit}) {
  const {t} = useTranslation();
  const {spacing} = useTheme();
  const formatters = useUnitFormatters();
  const {stepMixItem} = usePackingActions(item.raceId);
  const {id, product, intervalMinutes, startHour} = item;
  const isAfterFinish = startHour * HOUR_S >= durationS;
  const getButtonProps = (labelKey, fieldName, direction) => ({
    label: t(labelKey, {name: product.name}),
    isDisabled: findNextMixValue(item, fieldName, direction) === null,
  });
  return (
    <Column testID="mix-row" gap="none" style={{paddingBottom: spacing.md}}>
      <ListRow
        title={product.name}
        subtitle={describeNutrients(product, formatters)}
        accessibilityHint={t('food.products.edit', {name: product.name})}
        trailing={<Icon icon={Pencil} color="textMuted" size={18} />}
        onPress={onEdit}
      />
      <Column gap="sm">
        <Stepper
          isFullWidth
          text={describeInterval(intervalMinutes)}
          decrease={getButtonProps('food.mix.less', 'intervalMinutes', 1)}
          increase={getButtonProps('food.mix.more', 'intervalMinutes', -1)}
          onStep={direction => stepMixItem(id, 'intervalMinutes', -direction)}
        />
        {(product.caffeineMg > 0 || startHour > 0) && (
          <Stepper
            isFullWidth
            text={t('food.mix.from', {count: startHour})}
            decrease={getButtonProps('food.mix.earlier', 'startHour', -1)}
            increase={getButtonProps('food.mix.later', 'startHour', 1)}
            onStep={direction => stepMixItem(id, 'startHour', direction)}
          />
        )}
        {isAfterFinish && (
          <Text variant="captionStrong" color="warning">
            {t('food.mix.afterFinish')}
          </Text>
        )}
      </Column>
    </Column>
  );
}

function MixSheet({raceId, mix, durationS, onClose}) {
  const {t} = useTranslation();
  const formatters = useUnitFormatters();
  const {addMixItem, removeMixItem, balanceMix} = usePackingActions(raceId);
  const [fixedIds] = useState(() => mix.map(item => item.id));

  async function toggleProduct(product, item) {
    await (item ? removeMixItem(item.id) : addMixItem(product, durationS));
    await balanceMix({fixedIds, durationS});
  }

  function renderProduct(product, openEditor) {
    const item = mix.find(({productId}) => productId === product.id);
    return (
      <CheckRow
        key={product.id}
        color="text"
        title={product.name}
        subtitle={describeNutrients(product, formatters)}
        isChecked={Boolean(item)}
        edit={{label: t('food.products.edit', {name: product.name}), onPress: openEditor}}
        onChange={() => toggleProduct(product, item)}
      />
    );
  }

  return (
    <ProductListSheet
      kind="carried"
      label={t('food.mix.title')}
      title={t('food.mix.choose')}
      hint={t('food.products.startersHint')}
      renderProduct={renderProduct}
      onCreate={fields => toggleProduct(fields)}
      onClose={onClose}
    />
  );
}

export function MixSection({raceId, mix, durationS}) {
  const {t} = useTranslation();
  const {copyMixFrom} = usePackingActions(raceId);
  const [isChoosing, setIsChoosing] = useState(false);
  const [editedProduct, setEditedProduct] = useState(null);
  const openSheet = () => setIsChoosing(true);
  return (
    <Section
      title={t('food.mix.title')}
      action={mix.length > 0 && {label: t('food.mix.change'), onPress: openSheet}}
    >
      {mix.length > 0 ? (
        <ListGroup>
          {mix.map(item => (
            <MixRow
              key={item.id}
              item={item}
              durationS={durationS}
              onEdit={() => setEditedProduct(item.product)}
            />
          ))}
        </ListGroup>
      ) : (
        <Column>
          <Text color="textMuted">{t('food.mix.emptyMessage')}</Text>
          <Button icon={Plus} label={t('food.mix.choose')} onPress={openSheet} />
          <CopyFromRaceButton
            raceId={raceId}
            type="mixItem"
            message={t('food.mix.copyMessage')}
            describeCount={count => t('food.mix.productCount', {count})}
            onCopy={copyMixFrom}
          />
        </Column>
      )}
      {isChoosing && (
        <MixSheet
          raceId={raceId}
          mix={mix}
          durationS={durationS}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {editedProduct && (
        <ProductSheet product={editedProduct} onClose={() => setEditedProduct(null)} />
      )}
    </Section>
  );
}
