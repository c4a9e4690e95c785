import {NUTRIENT_LIMITS, PACKING_LIMITS} from '@ridgepace/shared';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {usePackingActions} from '../../data/packing/usePacking.js';
import {useRecord} from '../../data/useRecords.js';
import {i18n} from '../../i18n/index.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {
  Button,
  EditorSheet,
  FieldRow,
  FormNameField,
  FormTextField,
  Text,
  confirmDeletion,
  createNumberSchema,
  createQuantitySchema,
  createTextSchema,
  formatQuantityInput,
  useAction,
  useRecordForm,
} from '../index.js';

const NUTRIENT_NAMES = Object.keys(NUTRIENT_LIMITS);
const mapNutrients = getValue =>
  Object.fromEntries(NUTRIENT_NAMES.map(name => [name, getValue(name)]));

function buildValues({record, units}) {
  const formatAmount = name =>
    name === 'fluidMl' ? formatQuantityInput(record[name], 'volume', units) : String(record[name]);
  return {
    name: record.name ?? '',
    ...mapNutrients(name => (record[name] ? formatAmount(name) : '')),
  };
}

function createSchema({record, units}) {
  function createAmountSchema(name) {
    const options = {minimum: 0, maximum: NUTRIENT_LIMITS[name], isOptional: true};
    // Whole milligrams also refuse "0.2", the grams on a European label.
    const schema =
      name === 'fluidMl'
        ? createQuantitySchema({...options, quantity: 'volume', units, exactValues: [record[name]]})
        : createNumberSchema({...options, isWhole: name !== 'carbsG'});
    return schema.transform(amount => amount ?? 0);
  }
  return z
    .object({
      name: createTextSchema({maximum: PACKING_LIMITS.maxProductNameLength}),
      ...mapNutrients(createAmountSchema),
    })
    .refine(fields => NUTRIENT_NAMES.some(name => fields[name] !== 0), {
      path: ['carbsG'],
      message: i18n.t('food.products.nutrientRequired'),
    });
}

/** Edits `product`: a record, a starter, or `{}` for a new one, whose fields go to `onCreate`. */
export function ProductSheet({product, onCreate, onClose}) {
  const {t} = useTranslation();
  const {unitLabels} = useUnitFormatters();
  const {saveProduct, deleteProduct} = usePackingActions();
  const isStored = useRecord('product', product.id) !== null;
  const form = useRecordForm({type: 'product', record: product, buildValues, createSchema});

  const [confirmAndDelete] = useAction(async () => {
    const title = t('food.products.deleteTitle', {name: product.name});
    if (!(await confirmDeletion({title, message: t('food.products.deleteMessage')}))) return;
    await deleteProduct(product.id);
    onClose();
  });

  return (
    <EditorSheet
      form={form}
      title={t(product.id ? 'food.products.editTitle' : 'food.products.add')}
      onSave={changes =>
        product.id ? saveProduct({id: product.id, ...changes}) : onCreate(changes)
      }
      onClose={onClose}
    >
      <FormNameField control={form.control} label={t('food.products.name')} />
      <FieldRow>
        {NUTRIENT_NAMES.map(name => (
          <FormTextField
            key={name}
            selectTextOnFocus
            control={form.control}
            name={name}
            inputMode={name === 'carbsG' ? 'decimal' : 'numeric'}
            label={t(`food.nutrients.${name}.label`)}
            unit={t(`food.nutrients.${name}.unit`, unitLabels)}
          />
        ))}
      </FieldRow>
      <Text variant="caption" color="textMuted">
        {t('food.products.hint')}
      </Text>
      {isStored && (
        <Button
          isCompact
          variant="danger"
          icon={Trash2}
          label={t('food.products.delete')}
          onPress={confirmAndDelete}
        />
      )}
    </EditorSheet>
  );
}
