import Check from 'lucide-react-native/icons/check';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {buildRaceKey} from '@ridgepace/shared';
import {Column, Icon, ListGroup, ListRow, Text} from '../../components/index.js';
import {useSimilarRaces} from '../../data/ranking/useRanking.js';

/** Existing rankings to join. Their names have lost their case, so they are shown in capitals. */
export function SimilarRaceList({form, date}) {
  const {t} = useTranslation();
  const typedName = useWatch({control: form.control, name: 'publicName'});
  const races = useSimilarRaces(typedName, date);
  if (races.length === 0) return null;
  const typedKey = buildRaceKey(typedName, date);
  return (
    <Column gap="sm">
      <Text variant="captionStrong" color="textMuted">
        {t('ranking.name.similar')}
      </Text>
      <ListGroup role="radiogroup" aria-label={t('ranking.name.similar')}>
        {races.map(({name, timeCount}) => {
          const title = name.toUpperCase();
          const isSelected = buildRaceKey(name, date) === typedKey;
          return (
            <ListRow
              key={name}
              role="radio"
              aria-checked={isSelected}
              title={title}
              subtitle={t('ranking.edition', {year: date.slice(0, 4), count: timeCount})}
              trailing={isSelected && <Icon icon={Check} color="accent" />}
              onPress={() =>
                isSelected ||
                form.setValue('publicName', title, {shouldDirty: true, shouldValidate: true})
              }
            />
          );
        })}
      </ListGroup>
    </Column>
  );
}
