import {hasOwnFood} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/index.js';
import {NutritionWarnings} from '../../components/packing/NutritionWarnings.jsx';
import {PlanScreenFrame} from '../../components/racePlan/PlanScreenFrame.jsx';
import {usePackingList} from '../../data/racePlan/useNutritionPlan.js';
import {useNutritionSettings} from '../../data/racePlan/useRacePlanRecords.js';
import {MealsSection} from './MealsSection.jsx';
import {MixSection} from './MixSection.jsx';
import {RatesHero} from './RatesHero.jsx';
import {ShoppingSection} from './ShoppingSection.jsx';

function MyFoodContent({planning, screenProps}) {
  const {race, checkpoints} = planning;
  const settings = useNutritionSettings(race.id);
  const {packing, food, foodAssessment} = usePackingList(planning, settings);
  // Warnings follow the mix, so that one which appears does not move the stepper under the finger.
  return (
    <Screen {...screenProps}>
      <RatesHero settings={settings} packing={packing} assessment={foodAssessment} />
      <MixSection raceId={race.id} mix={food.mix} durationS={packing.durationS} />
      {hasOwnFood(food) && <NutritionWarnings warnings={foodAssessment.warnings} />}
      {checkpoints.length > 0 && (
        <MealsSection raceId={race.id} checkpoints={checkpoints} meals={food.meals} />
      )}
      <ShoppingSection race={race} packing={packing} />
    </Screen>
  );
}

export function MyFoodScreen({route}) {
  const {t} = useTranslation();
  return (
    <PlanScreenFrame needsTime {...route.params} title={t('food.title')} Content={MyFoodContent} />
  );
}
