import {useNavigation} from '@react-navigation/native';
import {getLocalDate} from '@ridgepace/shared';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  Column,
  Divider,
  ListRow,
  ProgressBar,
  useAction,
} from '../../components/index.js';
import {SourceHeader} from '../../components/sources/SourceHeader.jsx';
import {useFileImport} from '../../data/sources/useFileImport.js';
import {describeError} from '../../i18n/describeError.js';
import {formatDate} from '../../i18n/formatters.js';

const COLLAPSED_ROW_COUNT = 8;

// Rows are listed by `order`, so that files that need attention are never collapsed away.
const OUTCOME_STYLES = {
  failed: {order: 0, icon: CircleX, color: 'danger', countName: 'failedCount'},
  otherSport: {order: 1, icon: CircleMinus, color: 'text', countName: 'skippedCount'},
  imported: {order: 2, icon: CircleCheck, color: 'accent', countName: 'importedCount'},
  duplicate: {order: 3, icon: CircleMinus, color: 'text', countName: 'skippedCount'},
};

const OutcomeRow = memo(function OutcomeRow({outcome}) {
  const {status, fileName, activityId, startAt, error} = outcome;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {icon, color} = OUTCOME_STYLES[status];
  const date = startAt && formatDate(getLocalDate(startAt), 'medium');
  return (
    <>
      <Divider />
      <ListRow
        testID="file-outcome"
        icon={icon}
        color={color}
        title={fileName}
        subtitle={error ? describeError(error) : t(`sources.files.outcomes.${status}`, {date})}
        onPress={activityId && (() => navigation.navigate('ActivityDetail', {activityId}))}
      />
    </>
  );
});

function describeOutcomes(t, outcomes) {
  if (outcomes.length === 0) return t('sources.files.description');
  const counts = {importedCount: 0, skippedCount: 0, failedCount: 0};
  for (const {status} of outcomes) counts[OUTCOME_STYLES[status].countName]++;
  return t(counts.failedCount > 0 ? 'sources.files.countsWithFailures' : 'sources.counts', counts);
}

export function FileImportCard() {
  const {t} = useTranslation();
  const {fileCount, outcomes, isImporting, fraction, importFiles} = useFileImport();
  const [chooseFiles, isChoosing] = useAction(importFiles);
  const [isExpanded, setIsExpanded] = useState(false);
  const caption = isImporting
    ? t('sources.files.reading', {fileNumber: outcomes.length + 1, fileCount})
    : describeOutcomes(t, outcomes);
  const visibleOutcomes = [...outcomes]
    .sort((left, right) => OUTCOME_STYLES[left.status].order - OUTCOME_STYLES[right.status].order)
    .slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT);

  return (
    <Card testID="source-files" style={outcomes.length > 0 && {paddingBottom: 0}}>
      <SourceHeader name="files" caption={caption} />
      {isImporting && <ProgressBar fraction={fraction} label={caption} />}
      <Button
        isCompact
        variant="secondary"
        label={t('sources.files.choose')}
        isPending={isChoosing || isImporting}
        style={{minHeight: 48}}
        onPress={chooseFiles}
      />
      {outcomes.length > 0 && (
        <Column gap="none">
          {visibleOutcomes.map(outcome => (
            <OutcomeRow key={outcome.fileIndex} outcome={outcome} />
          ))}
          {visibleOutcomes.length < outcomes.length && (
            <Button
              variant="link"
              label={t('sources.files.showAll', {fileCount})}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </Column>
      )}
    </Card>
  );
}
