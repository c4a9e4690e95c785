import {zodResolver} from '@hookform/resolvers/zod';
import {PACKING_LIMITS, getNameKey, parseChecklistText} from '@ridgepace/shared';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {
  Button,
  Chip,
  EditorSheet,
  Field,
  FormChoiceField,
  FormNameField,
  FormTextField,
  Row,
  confirmDeletion,
  createTextSchema,
  useAction,
  useRecordForm,
} from '../../components/index.js';
import {usePackingActions} from '../../data/packing/usePacking.js';
import {joinDetails} from '../../i18n/formatters.js';
import {i18n} from '../../i18n/index.js';
import {getBagName} from '../../i18n/racePlan/supplyLabels.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

const {maxChecklistNameLength} = PACKING_LIMITS;
const QUOTED_NAME_LENGTH = 24;

function findNamesError(names) {
  if (names.length === 0) return i18n.t('common.validation.required');
  const start = names
    .find(name => name.length > maxChecklistNameLength)
    ?.slice(0, QUOTED_NAME_LENGTH);
  return start && i18n.t('kit.form.itemTooLong', {start, maximum: maxChecklistNameLength});
}

const newItemsSchema = z.object({
  names: z.string().transform((text, context) => {
    const names = parseChecklistText(text);
    const message = findNamesError(names);
    if (message) context.addIssue({code: 'custom', message});
    return names;
  }),
});

export function AddItemsSheet({race, bag, onClose}) {
  const {t} = useTranslation();
  const {addItems} = usePackingActions(race.id);
  const form = useForm({defaultValues: {names: ''}, resolver: zodResolver(newItemsSchema)});
  const text = useWatch({control: form.control, name: 'names'});
  const knownKeys = new Set(
    [...bag.items.map(item => item.name), ...parseChecklistText(text)].map(getNameKey),
  );
  const startListName = race.type === 'road' ? 'road' : 'start';
  const suggestions = parseChecklistText(
    t(`kit.suggestions.${bag.checkpoint ? 'bag' : startListName}`),
  ).filter(name => !knownKeys.has(getNameKey(name)));
  const appendName = name =>
    form.setValue('names', [text.trimEnd(), name].filter(Boolean).join('\n'), {
      shouldDirty: true,
      shouldValidate: true,
    });
  return (
    <EditorSheet
      form={form}
      label={getBagName(bag)}
      title={t('kit.form.add')}
      submitLabel={t('kit.form.submit')}
      onSave={({names}) => addItems(bag.checkpoint?.id ?? null, names)}
      onClose={onClose}
    >
      <FormTextField
        multiline
        control={form.control}
        name="names"
        label={t('kit.form.items')}
        hint={t('kit.form.itemsHint')}
      />
      {suggestions.length > 0 && (
        <Field label={t('kit.form.suggestions')}>
          <Row isWrapping gap="sm">
            {suggestions.map(name => (
              <Chip
                key={name}
                role="button"
                icon={Plus}
                label={name}
                onPress={() => appendName(name)}
              />
            ))}
          </Row>
        </Field>
      )}
    </EditorSheet>
  );
}

export function EditItemSheet({item, bags, onClose}) {
  const {t} = useTranslation();
  const {formatDistance} = useUnitFormatters();
  const {saveItem, deleteItem} = usePackingActions(item.raceId);
  const form = useRecordForm({
    type: 'checklistItem',
    record: item,
    buildValues: ({record: {name, checkpointId}}) => ({name, checkpointId}),
    createSchema: () =>
      z.object({
        name: createTextSchema({maximum: maxChecklistNameLength}),
        checkpointId: z.string().nullable(),
      }),
  });
  const [confirmAndDelete] = useAction(async () => {
    if (!(await confirmDeletion({title: t('kit.form.deleteTitle'), message: item.name}))) return;
    await deleteItem(item.id);
    onClose();
  });
  // A lap course repeats its stations' names.
  const bagOptions = bags.map(bag => ({
    value: bag.checkpoint?.id ?? null,
    label: joinDetails([
      getBagName(bag),
      bag.arrivingLeg && formatDistance(bag.arrivingLeg.toM, 0),
    ]),
  }));
  return (
    <EditorSheet
      form={form}
      title={t('kit.form.editTitle')}
      onSave={changes => saveItem(item.id, changes)}
      onClose={onClose}
    >
      <FormNameField control={form.control} label={t('kit.form.name')} />
      {bagOptions.some(({value}) => value !== item.checkpointId) && (
        <FormChoiceField
          control={form.control}
          name="checkpointId"
          label={t('kit.form.bag')}
          options={bagOptions}
        />
      )}
      <Button
        isCompact
        variant="danger"
        icon={Trash2}
        label={t('kit.form.delete')}
        onPress={confirmAndDelete}
      />
    </EditorSheet>
  );
}
