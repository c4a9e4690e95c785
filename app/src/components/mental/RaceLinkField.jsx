import {countCalendarDays} from '@ridgepace/shared';
import {useState} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useRecords} from '../../data/useRecords.js';
import {formatDate} from '../../i18n/formatters.js';
import {Button, Field, RadioList} from '../index.js';

const NEAREST_RACE_COUNT = 3;

/** Edits the form's `raceId`. The races nearest to the form's `date` come first. */
export function RaceLinkField({control}) {
  const {t} = useTranslation();
  const date = useWatch({control, name: 'date'});
  const {value: raceId, onChange} = useController({control, name: 'raceId'}).field;
  const [isExpanded, setIsExpanded] = useState(false);
  const races = useRecords('race');
  if (races.length === 0) return null;

  const countDaysAway = race => Math.abs(countCalendarDays(date, race.date));
  const visibleRaces = [...races]
    .sort((left, right) => countDaysAway(left) - countDaysAway(right))
    .filter((race, index) => isExpanded || index < NEAREST_RACE_COUNT || race.id === raceId);
  return (
    <Field label={t('mental.form.race')}>
      <RadioList
        label={t('mental.form.race')}
        value={raceId}
        onChange={onChange}
        options={[
          {value: null, title: t('mental.form.noRace')},
          ...visibleRaces.map(race => ({
            value: race.id,
            title: race.name,
            subtitle: formatDate(race.date, 'medium'),
          })),
        ]}
      />
      {visibleRaces.length < races.length && (
        <Button
          variant="link"
          label={t('mental.form.showAllRaces')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Field>
  );
}
