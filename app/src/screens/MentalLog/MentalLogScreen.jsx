import {FlashList} from '@shopify/flash-list';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, EmptyState, IconButton, Screen} from '../../components/index.js';
import {MentalEntryCard} from '../../components/mental/MentalEntryCard.jsx';
import {MentalEntrySheet} from '../../components/mental/MentalEntrySheet.jsx';
import {useMentalEntries, useMentalTrend} from '../../data/mental/useMentalLog.js';
import {defineStyles} from '../../theme/index.js';
import {MentalTrendCard} from './MentalTrendCard.jsx';

export function MentalLogScreen() {
  const {t} = useTranslation();
  const styles = useStyles();
  const entries = useMentalEntries();
  const trend = useMentalTrend();
  const [editedEntry, setEditedEntry] = useState(null);
  const isEmpty = entries.length === 0;
  const addAction = {icon: Plus, label: t('mental.add'), onPress: () => setEditedEntry({})};

  return (
    <Screen
      title={t('mental.title')}
      isScrollable={isEmpty}
      headerActions={!isEmpty && <IconButton variant="primary" {...addAction} />}
    >
      {isEmpty ? (
        <EmptyState
          icon={NotebookPen}
          title={t('mental.empty.title')}
          message={t('mental.empty.message')}
        >
          <Button {...addAction} />
        </EmptyState>
      ) : (
        <FlashList
          data={entries}
          keyExtractor={entry => entry.id}
          maintainVisibleContentPosition={{disabled: true}}
          contentContainerStyle={styles.list}
          ListHeaderComponent={trend && <MentalTrendCard trend={trend} style={styles.trend} />}
          renderItem={({item}) => (
            <View style={styles.item}>
              <MentalEntryCard entry={item} onPress={() => setEditedEntry(item)} />
            </View>
          )}
        />
      )}
      {editedEntry && <MentalEntrySheet entry={editedEntry} onClose={() => setEditedEntry(null)} />}
    </Screen>
  );
}

const useStyles = defineStyles(({spacing}) => ({
  list: {paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xl},
  trend: {marginBottom: spacing.lg},
  item: {paddingBottom: spacing.sm},
}));
