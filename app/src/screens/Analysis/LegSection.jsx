import {START_ID} from '@ridgepace/shared';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow, Section} from '../../components/index.js';
import {useLegNotes} from '../../data/results/useLegNotes.js';
import {getRowName} from '../../i18n/analysis/describeLocations.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {LegNoteSheet, joinNotes} from './LegNoteSheet.jsx';
import {StationTimes} from './StationTimes.jsx';
import {StationTimesSheet} from './StationTimesSheet.jsx';

/** The notes of a race without station times. It lists every leg only once the runner wants to add one. */
function NoteList({legs, onEditNote}) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownLegs = legs.filter(leg => isExpanded || leg.notes.length > 0);
  const addNote = () => (legs.length === 1 ? onEditNote(legs[0]) : setIsExpanded(true));
  if (shownLegs.length === 0) {
    return (
      <ListGroup>
        <ListRow icon={NotebookPen} title={t('analysis.notes.addFirst')} onPress={addNote} />
      </ListGroup>
    );
  }
  return (
    <Section
      title={t('analysis.notes.title')}
      action={shownLegs.length < legs.length && {label: t('analysis.notes.add'), onPress: addNote}}
    >
      <ListGroup>
        {shownLegs.map(leg => (
          <ListRow
            key={leg.id}
            title={leg.title}
            subtitle={joinNotes(leg)}
            onPress={() => onEditNote(leg)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

/** The station table or, without one, the list of legs. Either opens a leg's note. */
export function LegSection({analysis, isLoading}) {
  const {t} = useTranslation();
  const formatters = useUnitFormatters();
  const {race, stations, stationTable} = analysis;
  const {legs: untitledLegs, saveNote} = useLegNotes(race, stations);
  const [{openedLeg, isEditingTimes}, setEditing] = useState({});
  const closeSheet = () => setEditing({});
  const legs = untitledLegs.map((leg, index) => ({
    ...leg,
    title: t('analysis.stretch', {
      from: getRowName(stations[index - 1] ?? {id: START_ID}, formatters),
      to: getRowName(leg, formatters),
    }),
  }));
  const editedLeg = legs.find(({id}) => id === openedLeg?.id) ?? openedLeg;
  // The result has the time of the last station.
  const canEditTimes = editedLeg !== legs.at(-1) && analysis.elapsedS !== null;
  const List = stationTable ? StationTimes : NoteList;
  return (
    <>
      {!isLoading && (
        <List analysis={analysis} legs={legs} onEditNote={leg => setEditing({openedLeg: leg})} />
      )}
      {editedLeg && isEditingTimes && (
        <StationTimesSheet analysis={analysis} station={editedLeg} onClose={closeSheet} />
      )}
      {editedLeg && !isEditingTimes && (
        <LegNoteSheet
          raceId={race.id}
          leg={editedLeg}
          title={editedLeg.title}
          onSave={saveNote}
          onEditTimes={canEditTimes && (() => setEditing({openedLeg, isEditingTimes: true}))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
