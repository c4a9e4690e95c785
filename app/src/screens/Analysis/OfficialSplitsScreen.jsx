import {getResultTotals} from '@ridgepace/shared';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Field,
  IconButton,
  ListGroup,
  ListRow,
  Notice,
  RadioList,
  Screen,
  Section,
  Text,
  confirmDeletion,
  requestConfirmation,
  useAction,
  useDiscardGuard,
  useScreenExit,
} from '../../components/index.js';
import {TableField} from '../../components/racePlan/TableField.jsx';
import {useSplitsTable} from '../../data/racePlan/usePastedTables.js';
import {useCheckpoints} from '../../data/racePlan/useRacePlanRecords.js';
import {useResultActions} from '../../data/results/useResultEntry.js';
import {formatDuration, formatDurationWithUnits, joinDetails} from '../../i18n/formatters.js';
import {i18n} from '../../i18n/index.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {ResultGuard} from './ResultGuard.jsx';

// A whole result list can be pasted.
const MAX_OFFERED_COUNT = 25;
// The distance of a DNF is the runner's estimate.
const DNF_TOLERANCE_M = 2000;

function SplitList({title, race, splits, finishS}) {
  const {t} = useTranslation();
  const {formatDistance} = useUnitFormatters();
  const finish = {name: t('racePlan.finish'), distanceShare: 1, elapsedS: finishS};
  return (
    <Section title={title}>
      <ListGroup testID="official-splits">
        {(finishS ? [...splits, finish] : splits).map(
          ({name, distanceShare, elapsedS, departureS}) => {
            const distance = formatDistance(distanceShare * race.distanceM);
            const stop =
              departureS &&
              t('analysis.officialSplits.stop', {
                time: formatDurationWithUnits(departureS - elapsedS),
              });
            return (
              <ListRow
                key={elapsedS}
                accessible
                title={name ?? distance}
                subtitle={joinDetails([name && distance, stop])}
                value={formatDuration(elapsedS)}
              />
            );
          },
        )}
      </ListGroup>
    </Section>
  );
}

/** Why the splits of `runner` cannot belong to `result`, or null. */
function describeMisfit(race, result, {splits, finishS}) {
  const {isFinished, distanceM, elapsedS} = getResultTotals(race, result);
  if (finishS) return isFinished ? null : i18n.t('analysis.officialSplits.hasFinish');
  const last = splits.at(-1);
  const isBeyond =
    last.elapsedS > (elapsedS ?? Infinity) ||
    last.distanceShare * race.distanceM > distanceM + DNF_TOLERANCE_M;
  return isBeyond
    ? i18n.t('analysis.officialSplits.misfit', {time: formatDuration(last.elapsedS)})
    : null;
}

/** Resolves to the `finishS` to save, to undefined to keep the result's, or to null to save nothing. */
async function confirmFinishTime(result, {splits, finishS}) {
  if (!finishS || Math.abs(finishS - result.finishS) < 60) return undefined;
  const values = {time: formatDuration(finishS), result: formatDuration(result.finishS)};
  const canKeep = splits.at(-1).elapsedS < result.finishS;
  const isConfirmed = await requestConfirmation({
    title: i18n.t('analysis.officialSplits.otherFinish.title', values),
    message: i18n.t('analysis.officialSplits.otherFinish.message', values),
    confirmLabel: i18n.t('analysis.officialSplits.otherFinish.confirm', values),
    cancelLabel: canKeep ? i18n.t('analysis.officialSplits.otherFinish.cancel', values) : undefined,
  });
  if (isConfirmed) return Math.round(finishS);
  return canKeep ? undefined : null;
}

function OfficialSplitsContent({race, result}) {
  const {t} = useTranslation();
  const exit = useScreenExit();
  const checkpoints = useCheckpoints(race.id);
  const {saveOfficialSplits} = useResultActions(race);
  const [{text, runnerIndex}, setInput] = useState({text: ''});
  const {finishers, error} = useSplitsTable({race, checkpoints}, text);
  const allowLeaving = useDiscardGuard(text.trim() !== '');
  const runner = finishers[finishers.length === 1 ? 0 : runnerIndex];
  const misfit = runner && describeMisfit(race, result, runner);
  const hasSaved = result.officialSplits.length > 0;

  async function saveAndLeave(fields) {
    await saveOfficialSplits(fields);
    allowLeaving();
    exit.goBack();
  }
  const [saveSplits, isSaving] = useAction(async () => {
    const finishS = await confirmFinishTime(result, runner);
    if (finishS !== null) await saveAndLeave({splits: runner.splits, finishS});
  });
  const [confirmAndRemove] = useAction(async () => {
    if (await confirmDeletion({title: t('analysis.officialSplits.removeTitle')}))
      await saveAndLeave({splits: []});
  });

  return (
    <Screen
      title={t('analysis.officialSplits.title')}
      subtitle={race.name}
      headerActions={
        hasSaved && (
          <IconButton
            icon={Trash2}
            variant="danger"
            label={t('analysis.officialSplits.remove')}
            onPress={confirmAndRemove}
          />
        )
      }
      footer={
        <Button
          label={t('analysis.officialSplits.save')}
          isDisabled={!runner || misfit !== null}
          isPending={isSaving}
          onPress={saveSplits}
        />
      }
    >
      <Text color="textMuted">{t('analysis.officialSplits.intro')}</Text>
      <TableField
        label={t('analysis.officialSplits.field')}
        text={text}
        error={error}
        onChange={value => setInput({text: value})}
      />
      {finishers.length > 1 && (
        <Field
          label={t('analysis.officialSplits.runner')}
          hint={finishers.length > MAX_OFFERED_COUNT && t('analysis.officialSplits.tooMany')}
        >
          <RadioList
            label={t('analysis.officialSplits.runner')}
            options={finishers.slice(0, MAX_OFFERED_COUNT).map(({name, finishS}, index) => ({
              value: index,
              title: name ?? t('planTables.finishers.unnamed'),
              subtitle: finishS ? formatDuration(finishS) : t('analysis.verdicts.dnf'),
            }))}
            value={runnerIndex}
            onChange={index => setInput({text, runnerIndex: index})}
          />
        </Field>
      )}
      {misfit && <Notice tone="danger" message={misfit} />}
      {runner && <SplitList title={t('analysis.officialSplits.found')} race={race} {...runner} />}
      {hasSaved && !text && (
        <SplitList
          title={t('analysis.officialSplits.saved')}
          race={race}
          splits={result.officialSplits}
        />
      )}
    </Screen>
  );
}

export function OfficialSplitsScreen() {
  return <ResultGuard Content={OfficialSplitsContent} />;
}
