import Plus from 'lucide-react-native/icons/plus';
import Soup from 'lucide-react-native/icons/soup';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow, Section} from '../../components/index.js';
import {MealSheet} from '../../components/packing/MealSheet.jsx';
import {summarizeServings} from '../../i18n/racePlan/supplyLabels.js';

export function MealsSection({raceId, checkpoints, meals}) {
  const {t} = useTranslation();
  const [sheetProps, setSheetProps] = useState(null);
  return (
    <Section title={t('food.meals.title')}>
      <ListGroup>
        {checkpoints
          .filter(({id}) => meals.has(id))
          .map(checkpoint => (
            <ListRow
              key={checkpoint.id}
              icon={Soup}
              title={checkpoint.name}
              subtitle={summarizeServings(meals.get(checkpoint.id))}
              onPress={() => setSheetProps({checkpoint})}
            />
          ))}
        <ListRow
          icon={Plus}
          color="accent"
          title={t('food.meals.add')}
          trailing={false}
          onPress={() => setSheetProps({})}
        />
      </ListGroup>
      {sheetProps && (
        <MealSheet raceId={raceId} {...sheetProps} onClose={() => setSheetProps(null)} />
      )}
    </Section>
  );
}
