import {useNavigation} from '@react-navigation/native';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Notice} from '../../components/index.js';
import {describeTableIssue} from '../../i18n/racePlan/describeTableIssue.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {ReadingChoice} from './TableColumns.jsx';

const READING_NAMES = {unitAmbiguous: 'unit', timeKindAmbiguous: 'timeKind'};
const RACE_ISSUE_CODES = ['dayMismatch', 'startMismatch'];

/** What is doubtful in the table, each with the control that settles it. */
export function TableIssues({race, table, merge, onChoose}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDistance} = useUnitFormatters();
  const lastStation = table.finish ?? table.checkpoints.at(-1);
  return (
    <>
      {(merge.isTotalDoubtful || merge.beyondFinishCount > 0) && (
        <Notice
          tone="warning"
          title={
            merge.beyondFinishCount > 0 &&
            t('racePlan.notices.beyondFinish', {count: merge.beyondFinishCount})
          }
          message={t('planTables.preview.differentTotal', {
            tableDistance: formatDistance(lastStation.distanceM),
            raceDistance: formatDistance(race.distanceM),
          })}
        />
      )}
      {table.issues.map(({code, ...values}) => (
        <Fragment key={code}>
          <Notice tone="warning" message={describeTableIssue({code, ...values}, race)}>
            {RACE_ISSUE_CODES.includes(code) && (
              <Button
                variant="link"
                label={t('racePlan.notices.editRace')}
                onPress={() =>
                  navigation.navigate('RaceForm', {raceId: race.id, returnsOnSave: true})
                }
              />
            )}
          </Notice>
          {code in READING_NAMES && (
            <ReadingChoice name={READING_NAMES[code]} table={table} onChoose={onChoose} />
          )}
        </Fragment>
      ))}
    </>
  );
}
