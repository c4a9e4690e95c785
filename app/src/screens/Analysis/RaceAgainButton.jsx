import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {RACE_LIMITS, addCalendarDays, countCalendarDays, getSeriesId} from '@ridgepace/shared';
import Repeat from 'lucide-react-native/icons/repeat';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {
  Button,
  EditorSheet,
  FormDateTimeField,
  FormNameField,
  Text,
  raceNameSchema,
  showToast,
} from '../../components/index.js';
import {buildOwnFinisher} from '../../data/results/copyRace.js';
import {useResultActions} from '../../data/results/useResultEntry.js';
import {useToday} from '../../data/useClock.js';
import {useRecords} from '../../data/useRecords.js';

// Whole weeks, so that the race keeps its weekday.
const EDITION_INTERVAL_DAYS = 364;

const getYear = date => date.slice(0, 4);
const isEditionDate = (date, race, today) => date >= today && date > race.date;

function suggestEdition(race, today) {
  const editionCount = Math.max(
    1,
    Math.ceil(countCalendarDays(race.date, today) / EDITION_INTERVAL_DAYS),
  );
  const date = addCalendarDays(race.date, editionCount * EDITION_INTERVAL_DAYS);
  return {date, name: race.name.replace(getYear(race.date), getYear(date))};
}

function RaceAgainSheet({analysis, onClose}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const {race} = analysis;
  const {copyRace} = useResultActions(race);
  const ownFinisher = buildOwnFinisher(
    analysis,
    t('analysis.raceAgain.finisherName', {year: getYear(race.date)}),
  );
  const isDateValid = date => isEditionDate(date, race, today) && date <= RACE_LIMITS.maxDate;
  const form = useForm({
    defaultValues: suggestEdition(race, today),
    resolver: zodResolver(
      z.object({
        name: raceNameSchema,
        date: z.string().refine(isDateValid, t('analysis.raceAgain.dateInvalid')),
      }),
    ),
  });

  async function saveCopy(fields) {
    const raceId = await copyRace({...fields, ownFinisher});
    showToast(t('analysis.raceAgain.done'));
    navigation.push('RaceDetail', {raceId});
  }

  return (
    <EditorSheet
      form={form}
      title={t('analysis.raceAgain.title')}
      submitLabel={t('analysis.raceAgain.save')}
      onSave={saveCopy}
      onClose={onClose}
    >
      <Text color="textMuted">
        {t('analysis.raceAgain.message', {context: ownFinisher ? 'splits' : undefined})}
      </Text>
      <FormNameField control={form.control} label={t('analysis.raceAgain.name')} />
      <FormDateTimeField
        control={form.control}
        name="date"
        mode="date"
        label={t('analysis.raceAgain.date')}
      />
    </EditorSheet>
  );
}

/** Copies the race or, once it has an upcoming copy, opens that. */
export function RaceAgainButton({analysis, isLoading}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const {race} = analysis;
  const nextEdition = useRecords('race').find(
    ({seriesId, date}) => seriesId === getSeriesId(race) && isEditionDate(date, race, today),
  );
  return (
    <>
      <Button
        icon={Repeat}
        isDisabled={isLoading}
        label={t(nextEdition ? 'analysis.raceAgain.open' : 'analysis.raceAgain.title')}
        onPress={() =>
          nextEdition ? navigation.push('RaceDetail', {raceId: nextEdition.id}) : setIsOpen(true)
        }
      />
      {isOpen && <RaceAgainSheet analysis={analysis} onClose={() => setIsOpen(false)} />}
    </>
  );
}
