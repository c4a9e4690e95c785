import {useTranslation} from 'react-i18next';
import {Card, Column, Text} from '../../components/index.js';
import {useBags, useChecklistItems, useRaceFood} from '../../data/packing/usePacking.js';
import {useRacePlan} from '../../data/racePlan/useRacePlan.js';
import {
  describeBagReach,
  describeServings,
  listBagContents,
} from '../../i18n/racePlan/supplyLabels.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

function SuppliesCard({checkpoint: {id, raceId, note}, bag}) {
  const {t} = useTranslation();
  const formatters = useUnitFormatters();
  const items = useChecklistItems(raceId).filter(item => item.checkpointId === id);
  const meal = useRaceFood(raceId).meals.get(id) ?? [];
  const sections = [
    {name: 'note', lines: note ? [note] : []},
    {name: 'meal', lines: meal.map(describeServings)},
    {
      name: 'bag',
      lines: listBagContents(bag ?? {supplyLines: [], items}, formatters),
      hint: bag && describeBagReach(bag, formatters),
    },
  ].filter(section => section.lines.length > 0);
  if (sections.length === 0) return null;
  return (
    <Card testID="station-supplies">
      {sections.map(({name, lines, hint}) => (
        <Column key={name} gap="xs">
          <Text role="heading" aria-level={2} variant="label" color="textMuted">
            {t(`live.supplies.${name}`)}
          </Text>
          {lines.map((line, index) => (
            <Text key={index} variant={name === 'note' ? 'bodyLarge' : 'subheading'}>
              {line}
            </Text>
          ))}
          {hint ? <Text color="textMuted">{hint}</Text> : null}
        </Column>
      ))}
    </Card>
  );
}

function PlannedSuppliesCard({plan, checkpoint}) {
  const {bags} = useBags(plan.race.id, useRacePlan(plan).plan.legs);
  return <SuppliesCard checkpoint={checkpoint} bag={bags.find(({id}) => id === checkpoint.id)} />;
}

/** The note, meal and bag of `checkpoint`. Without a target, a bag has only its checklist. */
export function StationSuppliesCard({plan, checkpoint}) {
  const Content = plan.schedules ? PlannedSuppliesCard : SuppliesCard;
  return <Content plan={plan} checkpoint={checkpoint} />;
}
