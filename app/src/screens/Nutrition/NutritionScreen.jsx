import {areGelsOptional, needsSolidFood} from '@ridgepace/shared';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Utensils from 'lucide-react-native/icons/utensils';
import {useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {Column, IconLabel, Notice, Screen, Section} from '../../components/index.js';
import {NutritionWarnings} from '../../components/packing/NutritionWarnings.jsx';
import {PlanScreenFrame} from '../../components/racePlan/PlanScreenFrame.jsx';
import {ScheduleSwitch, useScheduleSelection} from '../../components/racePlan/ScheduleSwitch.jsx';
import {ScreenList} from '../../components/ScreenList.jsx';
import {useUnits} from '../../data/profile/useUnits.jsx';
import {useNutritionPlan} from '../../data/racePlan/useNutritionPlan.js';
import {FoodLinks} from './FoodLinks.jsx';
import {NutritionFields} from './NutritionFields.jsx';
import {NutritionRow, NutritionTableHeader} from './NutritionRow.jsx';
import {PackingHero} from './PackingHero.jsx';
import {TableTotalNote} from './TableTotalNote.jsx';
import {useNutritionForm} from './useNutritionForm.js';

const getRowKey = row => String(row.distanceM);
const renderRow = ({item}) => <NutritionRow row={item} />;

function NutritionContent({planning, screenProps}) {
  const {t} = useTranslation();
  const units = useUnits();
  const selection = useScheduleSelection(planning);
  const form = useNutritionForm(planning.race.id);
  const {packing, rows, weather, food, assessment, foodWarnings} = useNutritionPlan(
    planning,
    selection.schedule,
    form.settings,
  );
  // The field and the totals paint first, so that the table does not slow typing.
  const deferredRows = useDeferredValue(rows);
  // FlashList fails when deferred and urgent renders disagree on the number of rows.
  const tableRows = deferredRows.length === rows.length ? deferredRows : rows;

  const header = (
    <Column gap="lg">
      <PackingHero
        race={planning.race}
        packing={packing}
        weather={weather}
        hasLocation={planning.profile.getPointAt(0).lat != null}
      />
      <NutritionFields {...form} {...assessment} />
      {areGelsOptional(packing.durationS) && (
        <IconLabel icon={Utensils} label={t('nutrition.shortRace')} />
      )}
      {needsSolidFood(packing.durationS) && (
        <IconLabel icon={Utensils} label={t('nutrition.solidFood')} />
      )}
      <NutritionWarnings warnings={foodWarnings} />
      <FoodLinks raceId={planning.race.id} food={food} />
      <Notice
        icon={HeartPulse}
        title={t('nutrition.safety.title')}
        message={t('nutrition.safety.message')}
        messageVariant="caption"
      />
      <Section title={t(`nutrition.table.title.${units}`)}>
        <ScheduleSwitch selection={selection} />
        <TableTotalNote
          packingSchedule={planning.schedules.packing}
          schedule={selection.schedule}
          rows={rows}
          food={food}
        />
        <NutritionTableHeader />
      </Section>
    </Column>
  );
  return (
    <Screen {...screenProps} isScrollable={false}>
      <ScreenList
        data={tableRows}
        keyExtractor={getRowKey}
        ListHeaderComponent={header}
        renderItem={renderRow}
      />
    </Screen>
  );
}

export function NutritionScreen({route}) {
  const {t} = useTranslation();
  return (
    <PlanScreenFrame
      needsTime
      {...route.params}
      title={t('nutrition.title')}
      Content={NutritionContent}
    />
  );
}
