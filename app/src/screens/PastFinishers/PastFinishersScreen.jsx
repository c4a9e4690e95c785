import {RACE_PLAN_LIMITS} from '@ridgepace/shared';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  IconButton,
  ListGroup,
  ListRow,
  Screen,
  Section,
  SelectionIcon,
  Text,
  confirmDeletion,
  useAction,
  useDiscardGuard,
} from '../../components/index.js';
import {PlanScreenFrame} from '../../components/racePlan/PlanScreenFrame.jsx';
import {TableField} from '../../components/racePlan/TableField.jsx';
import {useSplitsTable} from '../../data/racePlan/usePastedTables.js';
import {useRacePlanActions} from '../../data/racePlan/useRacePlanActions.js';
import {usePastFinishers} from '../../data/racePlan/useRacePlanRecords.js';
import {formatDuration, formatHoursMinutes, joinDetails} from '../../i18n/formatters.js';
import {i18n} from '../../i18n/index.js';

const {maxPastFinisherCount} = RACE_PLAN_LIMITS;
// A whole result list can be pasted.
const MAX_OFFERED_COUNT = 25;

const describeFinisher = ({name, finishS, splits}) => ({
  title: name ?? i18n.t('planTables.finishers.unnamed'),
  subtitle: finishS
    ? i18n.t('planTables.finishers.summary', {time: formatDuration(finishS), count: splits.length})
    : i18n.t('planTables.finishers.noFinish'),
});

function SavedFinisherRow({finisher, onDelete}) {
  const {t} = useTranslation();
  const texts = describeFinisher(finisher);
  const [confirmAndDelete] = useAction(async () => {
    const title = t('planTables.finishers.removeTitle');
    if (await confirmDeletion({title, message: joinDetails(Object.values(texts))}))
      await onDelete(finisher.id);
  });
  const label = t('planTables.finishers.remove', {
    name: texts.title,
    time: formatDuration(finisher.finishS),
  });
  return (
    <ListRow
      {...texts}
      trailing={<IconButton icon={Trash2} label={label} onPress={confirmAndDelete} />}
    />
  );
}

/** Without `onToggle` the finisher cannot be added. */
function FoundFinisherRow({finisher, isSelected, onToggle}) {
  const {t} = useTranslation();
  const selectionProps = onToggle && {
    role: 'checkbox',
    'aria-checked': isSelected,
    trailing: <SelectionIcon isSelected={isSelected} />,
    onPress: onToggle,
  };
  const splitTexts = finisher.splits.map(({name, elapsedS}) =>
    t('planTables.finishers.split', {name, time: formatHoursMinutes(elapsedS)}),
  );
  return (
    <ListRow {...describeFinisher(finisher)} {...selectionProps}>
      <Text variant="caption" color="textMuted">
        {finisher.finishS && !onToggle
          ? t('planTables.finishers.duplicate')
          : joinDetails(splitTexts)}
      </Text>
    </ListRow>
  );
}

function PastFinishersContent({planning, screenProps}) {
  const {t} = useTranslation();
  const {race} = planning;
  const savedFinishers = usePastFinishers(race.id);
  const {addPastFinishers, deletePastFinisher} = useRacePlanActions(race.id);
  const [{text, pickedIndexes}, setInput] = useState({text: ''});
  const {finishers, error} = useSplitsTable(planning, text);
  useDiscardGuard(text.trim() !== '');

  const freeCount = Math.max(0, maxPastFinisherCount - savedFinishers.length);
  const isUsable = ({finishS, splits}) =>
    finishS &&
    !savedFinishers.some(
      saved => saved.finishS === finishS && saved.splits[0]?.elapsedS === splits[0].elapsedS,
    );
  const offered = finishers.slice(0, MAX_OFFERED_COUNT);
  const usableIndexes = offered.flatMap((finisher, index) => (isUsable(finisher) ? index : []));
  const selectedIndexes = (pickedIndexes ?? usableIndexes)
    .filter(index => usableIndexes.includes(index))
    .slice(0, freeCount);

  function toggleFinisher(index) {
    const otherIndexes = selectedIndexes.filter(other => other !== index);
    setInput({
      text,
      pickedIndexes: selectedIndexes.includes(index) ? otherIndexes : [index, ...otherIndexes],
    });
  }

  const [addSelected, isSaving] = useAction(async () => {
    await addPastFinishers(selectedIndexes.map(index => offered[index]));
    setInput({text: ''});
  });

  const footer = freeCount > 0 && (
    <Button
      label={t('planTables.finishers.add', {count: selectedIndexes.length})}
      isDisabled={selectedIndexes.length === 0}
      isPending={isSaving}
      onPress={addSelected}
    />
  );
  return (
    <Screen {...screenProps} footer={footer}>
      <Text color="textMuted">
        {t('planTables.finishers.intro', {maximum: maxPastFinisherCount})}
      </Text>
      {savedFinishers.length > 0 && (
        <ListGroup>
          {savedFinishers.map(finisher => (
            <SavedFinisherRow key={finisher.id} finisher={finisher} onDelete={deletePastFinisher} />
          ))}
        </ListGroup>
      )}
      {freeCount > 0 ? (
        <TableField
          label={t('planTables.finishers.field')}
          text={text}
          error={error}
          onChange={value => setInput({text: value})}
        />
      ) : (
        <Text color="textMuted">{t('planTables.finishers.full')}</Text>
      )}
      {offered.length > 0 && (
        <Section title={t('planTables.finishers.found')}>
          <ListGroup>
            {offered.map((finisher, index) => (
              <FoundFinisherRow
                key={index}
                finisher={finisher}
                isSelected={selectedIndexes.includes(index)}
                onToggle={usableIndexes.includes(index) ? () => toggleFinisher(index) : null}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </Screen>
  );
}

export function PastFinishersScreen({route}) {
  const {t} = useTranslation();
  return (
    <PlanScreenFrame
      {...route.params}
      title={t('planTables.finishers.title')}
      Content={PastFinishersContent}
    />
  );
}
