import Trash2 from 'lucide-react-native/icons/trash-2';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useRacePlanActions} from '../../data/racePlan/useRacePlanActions.js';
import {useFinishCutoff} from '../../data/racePlan/useRacePlanRecords.js';
import {CHECKPOINT_FLAGS} from '../../i18n/racePlan/planLabels.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {EditorSheet} from '../form/EditorSheet.jsx';
import {
  Button,
  FieldRow,
  FormNameField,
  FormTextField,
  ListGroup,
  SwitchRow,
  confirmDeletion,
  useAction,
  useRecordForm,
} from '../index.js';
import {StationMealRow} from '../packing/MealSheet.jsx';
import {
  createCheckpointSchema,
  createCutoffSchema,
  formatCheckpointInput,
  formatCutoffInput,
} from './checkpointForm.js';
import {FLAG_ICONS} from './checkpointStyles.js';
import {CutoffFields} from './CutoffFields.jsx';

function FlagRow({control, name}) {
  const {t} = useTranslation();
  const {value, onChange} = useController({control, name}).field;
  return (
    <SwitchRow
      icon={FLAG_ICONS[name]}
      title={t(`racePlan.form.${name}`)}
      isOn={value}
      onChange={onChange}
    />
  );
}

function CheckpointSheet({planning, checkpoint, onClose}) {
  const {t} = useTranslation();
  const formatters = useUnitFormatters();
  const {race} = planning;
  const {saveCheckpoints, deleteCheckpoint} = useRacePlanActions(race.id);
  const createSchema = ({record}) => createCheckpointSchema({race, checkpoint: record, formatters});
  const form = useRecordForm({
    type: 'checkpoint',
    record: checkpoint,
    buildValues: ({record, units}) => formatCheckpointInput(record, units),
    createSchema,
  });
  const {control} = form;
  const distanceText = useWatch({control, name: 'distanceM'});

  const saveCheckpoint = changes =>
    saveCheckpoints([
      {
        id: checkpoint.id,
        ...changes,
        ...('distanceM' in changes && {courseShare: null, raceDistanceM: null}),
      },
    ]);

  const [confirmAndDelete] = useAction(async () => {
    const isConfirmed = await confirmDeletion({
      title: t('racePlan.form.deleteTitle', {name: checkpoint.name}),
    });
    if (!isConfirmed) return;
    await deleteCheckpoint(checkpoint.id);
    onClose();
  });

  return (
    <EditorSheet
      form={form}
      title={t(checkpoint.id ? 'racePlan.form.editTitle' : 'racePlan.form.addTitle')}
      onSave={saveCheckpoint}
      onClose={onClose}
    >
      <FormNameField control={control} label={t('racePlan.form.name')} autoCapitalize="words" />
      <FieldRow>
        <FormTextField
          control={control}
          name="distanceM"
          inputMode="decimal"
          label={t('racePlan.form.distance')}
          unit={formatters.unitLabels.distance}
        />
        <FormTextField
          control={control}
          name="stopMinutes"
          inputMode="numeric"
          label={t('racePlan.form.stop')}
          unit={t('common.duration.symbols.minutes')}
        />
      </FieldRow>
      <CutoffFields
        form={form}
        planning={planning}
        savedStation={form.record}
        distanceM={createSchema(form).shape.distanceM.safeParse(distanceText).data ?? 0}
      />
      <ListGroup>
        {CHECKPOINT_FLAGS.map(name => (
          <FlagRow key={name} control={control} name={name} />
        ))}
        {checkpoint.id && <StationMealRow checkpoint={checkpoint} />}
      </ListGroup>
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('racePlan.form.note')}
        placeholder={t('racePlan.form.notePlaceholder')}
      />
      {checkpoint.id && (
        <Button
          isCompact
          variant="danger"
          icon={Trash2}
          label={t('racePlan.form.delete')}
          onPress={confirmAndDelete}
        />
      )}
    </EditorSheet>
  );
}

function FinishSheet({planning, onClose}) {
  const {t} = useTranslation();
  const {race} = planning;
  const finishCutoff = useFinishCutoff(race.id);
  const {savePlanFields} = useRacePlanActions(race.id);
  const form = useRecordForm({
    type: 'racePlan',
    record: {id: race.id, finishCutoff},
    buildValues: () => ({cutoff: formatCutoffInput(finishCutoff ?? {kind: 'elapsed'})}),
    createSchema: () =>
      z
        .object({cutoff: createCutoffSchema(race)})
        .transform(({cutoff}) => ({finishCutoff: cutoff})),
  });
  return (
    <EditorSheet
      form={form}
      title={t('racePlan.form.finishTitle')}
      onSave={savePlanFields}
      onClose={onClose}
    >
      <CutoffFields
        form={form}
        planning={planning}
        savedStation={{cutoff: finishCutoff, distanceM: race.distanceM}}
        distanceM={race.distanceM}
      />
    </EditorSheet>
  );
}

/** Edits `checkpoint`: a record, `{}` for a new one, or null for the finish. */
export function StationSheet(props) {
  return props.checkpoint ? <CheckpointSheet {...props} /> : <FinishSheet {...props} />;
}
