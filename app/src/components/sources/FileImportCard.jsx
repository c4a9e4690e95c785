import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFileImport} from '../../data/sources/files/useFileImport.js';
import {useWakeLock} from '../../data/useWakeLock.js';
import {
  Button,
  Card,
  Column,
  ProgressBar,
  Row,
  Text,
  confirmDeletion,
  useAction,
} from '../index.js';
import {ExportStepsSheet} from './ExportStepsSheet.jsx';
import {FileOutcomeRow, OUTCOME_STYLES} from './FileOutcomeRow.jsx';
import {SourceHeader} from './SourceHeader.jsx';

const COLLAPSED_ROW_COUNT = 8;

function describeCounts(t, counts) {
  const totals = {importedCount: 0, skippedCount: 0, failedCount: 0};
  for (const [status, count] of Object.entries(counts)) {
    const {countName} = OUTCOME_STYLES[status];
    if (countName) totals[countName] += count;
  }
  if (Object.values(totals).every(count => count === 0)) return t('sources.files.description');
  return t(totals.failedCount > 0 ? 'sources.files.countsWithFailures' : 'sources.counts', totals);
}

function ImportProgress({progress, onCancel}) {
  const {t} = useTranslation();
  // The system suspends the app, and with it the import, when the screen locks.
  useWakeLock();
  const label = t(`sources.files.phases.${progress.phase}`, {
    ...progress,
    count: progress.fileCount,
  });
  return (
    <Column gap="xs">
      <ProgressBar fraction={progress.fraction} label={label} />
      <Row>
        <Column flex={1}>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </Column>
        <Button variant="link" label={t('sources.files.stop')} onPress={onCancel} />
      </Row>
    </Column>
  );
}

function OutcomeList({outcomes, onAnswer}) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleOutcomes = [...outcomes]
    .sort((left, right) => OUTCOME_STYLES[left.status].order - OUTCOME_STYLES[right.status].order)
    .slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT);
  return (
    <>
      {visibleOutcomes.map(outcome => (
        <FileOutcomeRow key={outcome.key} outcome={outcome} onAnswer={onAnswer} />
      ))}
      {visibleOutcomes.length < outcomes.length && (
        <Button
          variant="link"
          label={t('sources.files.showAll', {outcomeCount: outcomes.length})}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

export function FileImportCard() {
  const {t} = useTranslation();
  const {progress, counts, outcomes, createdIds, ...actions} = useFileImport();
  const hasOnlySummary = !progress && outcomes.length === 1 && outcomes[0].status === 'summary';
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [chooseFiles, isChoosing] = useAction(() => actions.importFiles());
  const [undoImport, isUndoing] = useAction(async () => {
    const isConfirmed = await confirmDeletion({
      title: t('sources.files.undoTitle', {count: createdIds.length}),
      message: t('sources.files.undoMessage'),
    });
    if (isConfirmed) await actions.undoImport();
  });

  return (
    <Card testID="source-files" style={{paddingBottom: 4}}>
      <SourceHeader name="files" caption={describeCounts(t, hasOnlySummary ? {} : counts)} />
      <Column gap="none">
        {progress ? (
          <ImportProgress progress={progress} onCancel={actions.cancelImport} />
        ) : (
          <Column gap="xs">
            <Button
              isCompact
              variant="secondary"
              label={t('sources.files.choose')}
              isPending={isChoosing}
              style={{minHeight: 48, marginBottom: createdIds.length > 0 ? 12 : 0}}
              onPress={chooseFiles}
            />
            {createdIds.length === 0 && (
              <Button
                variant="link"
                label={t('sources.files.stepsTitle')}
                onPress={() => setIsSheetOpen(true)}
              />
            )}
          </Column>
        )}
        <OutcomeList outcomes={outcomes} onAnswer={actions.answerQuestion} />
        {!progress && createdIds.length > 0 && (
          <Button
            variant="link"
            label={t('sources.files.undo')}
            isPending={isUndoing}
            onPress={undoImport}
          />
        )}
        {isSheetOpen && <ExportStepsSheet onClose={() => setIsSheetOpen(false)} />}
      </Column>
    </Card>
  );
}
