import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Section, Text} from '../../components/index.js';
import {MentalEntryCard} from '../../components/mental/MentalEntryCard.jsx';
import {MentalEntrySheet} from '../../components/mental/MentalEntrySheet.jsx';
import {useMentalEntries} from '../../data/mental/useMentalLog.js';

export function RaceMentalSection({race}) {
  const {t} = useTranslation();
  const entries = useMentalEntries(race.id);
  const [editedEntry, setEditedEntry] = useState(null);
  return (
    <Section
      title={t('analysis.sections.mental')}
      action={{label: t('mental.add'), onPress: () => setEditedEntry({race})}}
    >
      {entries.map(entry => (
        <MentalEntryCard
          key={entry.id}
          entry={entry}
          hasRaceBadge={false}
          onPress={() => setEditedEntry(entry)}
        />
      ))}
      {entries.length === 0 && (
        <Card>
          <Text color="textMuted">{t('analysis.mental.empty')}</Text>
        </Card>
      )}
      {editedEntry && <MentalEntrySheet entry={editedEntry} onClose={() => setEditedEntry(null)} />}
    </Section>
  );
}
