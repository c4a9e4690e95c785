import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ListGroup,
  Screen,
  SwitchRow,
  Text,
  useAction,
  useDiscardGuard,
  useScreenExit,
} from '../../components/index.js';
import {PlanScreenFrame} from '../../components/racePlan/PlanScreenFrame.jsx';
import {TableField} from '../../components/racePlan/TableField.jsx';
import {useCheckpointTable} from '../../data/racePlan/usePastedTables.js';
import {useRacePlanActions} from '../../data/racePlan/useRacePlanActions.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {TableColumns} from './TableColumns.jsx';
import {TableIssues} from './TableIssues.jsx';
import {TablePreview} from './TablePreview.jsx';

const INITIAL_INPUT = {text: '', choices: {}, keepsRaceDistance: false, removesUnlisted: false};

function TableOptions({race, table, merge, input, onChange}) {
  const {t} = useTranslation();
  const {formatDistance} = useUnitFormatters();
  const {canAdoptTotal, unlistedCheckpoints} = merge;
  const distances = canAdoptTotal && {
    tableDistance: formatDistance(table.finish.distanceM),
    raceDistance: formatDistance(race.distanceM),
  };
  return (
    <ListGroup>
      <SwitchRow
        title={t('planTables.preview.hasFinishRow')}
        subtitle={(table.finish ?? table.checkpoints.at(-1)).name}
        isOn={table.finish !== null}
        onChange={hasFinishRow => onChange({choices: {...input.choices, hasFinishRow}})}
      />
      {canAdoptTotal && (
        <SwitchRow
          title={t('planTables.preview.adoptTotal', distances)}
          subtitle={t('planTables.preview.adoptTotalHint', distances)}
          isOn={!input.keepsRaceDistance}
          onChange={isOn => onChange({keepsRaceDistance: !isOn})}
        />
      )}
      {unlistedCheckpoints.length > 0 && (
        <SwitchRow
          title={t('planTables.preview.remove', {count: unlistedCheckpoints.length})}
          subtitle={unlistedCheckpoints.map(checkpoint => checkpoint.name).join(', ')}
          isOn={input.removesUnlisted}
          onChange={removesUnlisted => onChange({removesUnlisted})}
        />
      )}
    </ListGroup>
  );
}

function CheckpointTableContent({planning, screenProps}) {
  const {t} = useTranslation();
  const exit = useScreenExit();
  const {formatDistance} = useUnitFormatters();
  const {race} = planning;
  const {saveCheckpoints} = useRacePlanActions(race.id);
  const [input, setInput] = useState(INITIAL_INPUT);
  const {table, merge, error} = useCheckpointTable(planning, input);
  const allowLeaving = useDiscardGuard(input.text.trim() !== '');
  const changeInput = changes => setInput({...input, ...changes});
  const applyChoice = choice => changeInput({choices: {...input.choices, ...choice}});
  const checkpoints = (merge?.savedCheckpoints ?? []).map((checkpoint, index) => ({
    ...checkpoint,
    name: checkpoint.name ?? t('planTables.unnamed', {number: index + 1}),
  }));

  const [saveTable, isSaving] = useAction(async () => {
    await saveCheckpoints(checkpoints, {
      raceDistanceM: merge.raceDistanceM,
      finishCutoff: merge.finishCutoff,
      removedCheckpoints: input.removesUnlisted ? merge.unlistedCheckpoints : [],
    });
    allowLeaving();
    exit.goBack();
  });

  const footer = (
    <>
      {merge && merge.raceDistanceM !== race.distanceM && (
        <Text variant="caption" color="textMuted" align="center">
          {t('planTables.preview.newDistance', {distance: formatDistance(merge.raceDistanceM)})}
        </Text>
      )}
      <Button
        label={t('planTables.save', {count: checkpoints.length})}
        isDisabled={checkpoints.length === 0}
        isPending={isSaving}
        onPress={saveTable}
      />
    </>
  );
  const previewProps = {race, table, merge};
  return (
    <Screen {...screenProps} footer={footer}>
      {!table && <Text color="textMuted">{t('planTables.intro')}</Text>}
      <TableField
        label={t('planTables.field')}
        text={input.text}
        error={error}
        onChange={(text, {isReplaced}) => setInput({...(isReplaced ? INITIAL_INPUT : input), text})}
      />
      {table && (
        <>
          <TableIssues {...previewProps} onChoose={applyChoice} />
          <TableColumns table={table} onChoose={applyChoice} />
        </>
      )}
      {table?.unit && (
        <>
          <TablePreview {...previewProps} checkpoints={checkpoints} />
          <TableOptions {...previewProps} input={input} onChange={changeInput} />
        </>
      )}
    </Screen>
  );
}

export function CheckpointTableScreen({route}) {
  const {t} = useTranslation();
  return (
    <PlanScreenFrame
      {...route.params}
      title={t('planTables.title')}
      Content={CheckpointTableContent}
    />
  );
}
