import Smile from 'lucide-react-native/icons/smile';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow, Section} from '../../components/index.js';
import {MentalEntryCard} from '../../components/mental/MentalEntryCard.jsx';
import {MentalEntrySheet} from '../../components/mental/MentalEntrySheet.jsx';
import {useMentalEntries} from '../../data/mental/useMentalLog.js';

export function RaceMentalSection({race}) {
  const {t} = useTranslation();
  const entries = useMentalEntries(race.id);
  const [editedEntry, setEditedEntry] = useState(null);
  const addEntry = () => setEditedEntry({race});
  return (
    <>
      {entries.length === 0 ? (
        <ListGroup>
          <ListRow icon={Smile} title={t('analysis.mental.add')} onPress={addEntry} />
        </ListGroup>
      ) : (
        <Section
          title={t('analysis.sections.mental')}
          action={{label: t('mental.add'), onPress: addEntry}}
        >
          {entries.map(entry => (
            <MentalEntryCard
              key={entry.id}
              entry={entry}
              hasRaceBadge={false}
              onPress={() => setEditedEntry(entry)}
            />
          ))}
        </Section>
      )}
      {editedEntry && <MentalEntrySheet entry={editedEntry} onClose={() => setEditedEntry(null)} />}
    </>
  );
}
