import {START_ID} from '@ridgepace/shared';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, ListGroup, ListRow, Section, Text} from '../../components/index.js';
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
  return (
    <Section
      title={t('analysis.notes.title')}
      action={shownLegs.length < legs.length && {label: t('analysis.notes.add'), onPress: addNote}}
    >
      {shownLegs.length > 0 ? (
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
      ) : (
        <Card>
          <Text color="textMuted">{t('analysis.notes.empty')}</Text>
        </Card>
      )}
    </Section>
  );
}

/** The station table or, without one, the list of legs. Either opens a leg's note. */
export function LegSection({analysis}) {
  const {t} = useTranslation();
  const formatters = useUnitFormatters();
  const {race, stations, stationTable} = analysis;
  const {legs: untitledLegs, saveNote} = useLegNotes(race, stations);
  const [{editedLeg, isEditingTimes}, setEditing] = useState({});
  const closeSheet = () => setEditing({});
  // The result has the time of the last station.
  const hasOwnTimes = stationTable && editedLeg?.id !== stations.at(-1).id;
  const legs = untitledLegs.map((leg, index) => ({
    ...leg,
    title: t('analysis.stretch', {
      from: getRowName(stations[index - 1] ?? {id: START_ID}, formatters),
      to: getRowName(leg, formatters),
    }),
  }));
  const List = stationTable ? StationTimes : NoteList;
  return (
    <>
      <List analysis={analysis} legs={legs} onEditNote={leg => setEditing({editedLeg: leg})} />
      {isEditingTimes && (
        <StationTimesSheet analysis={analysis} station={editedLeg} onClose={closeSheet} />
      )}
      {editedLeg && !isEditingTimes && (
        <LegNoteSheet
          leg={editedLeg}
          title={editedLeg.title}
          onSave={saveNote}
          onEditTimes={hasOwnTimes && (() => setEditing({editedLeg, isEditingTimes: true}))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
