import {PACKING_LIMITS} from '@ridgepace/shared';
import Soup from 'lucide-react-native/icons/soup';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View, useWindowDimensions} from 'react-native';
import {usePackingActions, useRaceFood} from '../../data/packing/usePacking.js';
import {useCheckpoints} from '../../data/racePlan/useRacePlanRecords.js';
import {describeNutrients, summarizeServings} from '../../i18n/racePlan/supplyLabels.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {defineStyles} from '../../theme/index.js';
import {ListGroup, ListRow, Row} from '../index.js';
import {ProductListSheet} from './ProductListSheet.jsx';
import {Stepper} from './Stepper.jsx';

const MIN_NAME_WIDTH = 120;

function MealProductRow({product, count, onStep, onEdit}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatters = useUnitFormatters();
  const {fontScale} = useWindowDimensions();
  const {name} = product;
  return (
    <Row isWrapping gap="none" justify="flex-end">
      <View style={[styles.name, {flexBasis: MIN_NAME_WIDTH * fontScale}]}>
        <ListRow
          title={name}
          subtitle={describeNutrients(product, formatters)}
          accessibilityHint={t('food.products.edit', {name})}
          trailing={false}
          onPress={onEdit}
        />
      </View>
      <View style={styles.stepper}>
        <Stepper
          text={count}
          color={count > 0 ? 'accent' : 'textMuted'}
          decrease={{label: t('food.meals.fewer', {name}), isDisabled: count === 0}}
          increase={{
            label: t('food.meals.more', {name}),
            isDisabled: count >= PACKING_LIMITS.maxMealServingCount,
          }}
          onStep={onStep}
        />
      </View>
    </Row>
  );
}

/** What the runner eats at `checkpoint`. Without one, the sheet first asks for it. */
export function MealSheet({raceId, checkpoint: initialCheckpoint, onClose}) {
  const {t} = useTranslation();
  const {formatDistance} = useUnitFormatters();
  const [checkpoint, setCheckpoint] = useState(initialCheckpoint);
  const checkpoints = useCheckpoints(raceId);
  const meal = useRaceFood(raceId).meals.get(checkpoint?.id) ?? [];
  const {stepMealItem} = usePackingActions(raceId);
  return (
    <ProductListSheet
      kind="station"
      label={checkpoint && t('food.meals.action')}
      title={checkpoint?.name ?? t('food.meals.pick')}
      hint={t('food.meals.hint')}
      renderProduct={(product, openEditor) => (
        <MealProductRow
          key={product.id}
          product={product}
          count={meal.find(servings => servings.product.id === product.id)?.count ?? 0}
          onStep={direction => stepMealItem(checkpoint.id, product, direction)}
          onEdit={openEditor}
        />
      )}
      onCreate={fields => stepMealItem(checkpoint.id, fields, 1)}
      onClose={onClose}
    >
      {!checkpoint && (
        <ListGroup>
          {checkpoints.map(choice => (
            <ListRow
              key={choice.id}
              title={choice.name}
              subtitle={formatDistance(choice.distanceM)}
              onPress={() => setCheckpoint(choice)}
            />
          ))}
        </ListGroup>
      )}
    </ProductListSheet>
  );
}

/** Opens the MealSheet of a stored `checkpoint`. */
export function StationMealRow({checkpoint}) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const meal = useRaceFood(checkpoint.raceId).meals.get(checkpoint.id);
  return (
    <>
      <ListRow
        icon={Soup}
        title={t('food.meals.action')}
        subtitle={meal && summarizeServings(meal)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MealSheet
          raceId={checkpoint.raceId}
          checkpoint={checkpoint}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = defineStyles(({spacing}) => ({
  name: {flexGrow: 1, flexShrink: 1, paddingRight: spacing.xs},
  stepper: {paddingVertical: spacing.sm},
}));
