import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ContourBackdrop} from '../../components/charts/ContourLines.jsx';
import {Column, HeroCard, ProgressBar, Screen, Text} from '../../components/index.js';
import {CopyFromRaceButton} from '../../components/packing/CopyFromRaceButton.jsx';
import {LeadCount} from '../../components/packing/LeadCount.jsx';
import {PlanScreenFrame} from '../../components/racePlan/PlanScreenFrame.jsx';
import {ScreenList} from '../../components/ScreenList.jsx';
import {useBags, usePackingActions} from '../../data/packing/usePacking.js';
import {useRacePlan} from '../../data/racePlan/useRacePlan.js';
import {createClockFormatters} from '../../i18n/racePlan/timeLabels.js';
import {BagSection, Checklist} from './BagSection.jsx';
import {AddItemsSheet, EditItemSheet} from './ItemSheets.jsx';

const getBagKey = bag => bag.id;

function KitHero({race, bags, checkedCount, entryCount}) {
  const {t} = useTranslation();
  return (
    <HeroCard testID="kit-progress" artwork={<ContourBackdrop />}>
      <Column gap="sm">
        <LeadCount
          caption={t(
            checkedCount > 0 && checkedCount === entryCount ? 'kit.allPacked' : 'kit.packed',
          )}
          count={checkedCount}
          unit={t('kit.ofTotal', {total: entryCount})}
        />
        <ProgressBar label={t('kit.packed')} fraction={checkedCount / entryCount} />
      </Column>
      {bags.length === 1 && race.type !== 'road' && (
        <Text variant="caption" color="textMuted">
          {t('kit.bagHint')}
        </Text>
      )}
    </HeroCard>
  );
}

function KitContent({planning, screenProps}) {
  const {t} = useTranslation();
  const {race} = planning;
  const kit = useBags(race.id, useRacePlan(planning).plan.legs);
  const {copyChecklistsFrom} = usePackingActions(race.id);
  const [extendedBag, setExtendedBag] = useState(null);
  const [editedItem, setEditedItem] = useState(null);
  const {formatClock} = createClockFormatters(race);

  const header = (
    <>
      <Column gap="lg">
        <KitHero race={race} {...kit} />
        <CopyFromRaceButton
          raceId={race.id}
          type="checklistItem"
          message={t('kit.copy.message')}
          describeCount={count => t('kit.copy.itemCount', {count})}
          onCopy={copyChecklistsFrom}
        />
      </Column>
      {kit.unassignedItems.length > 0 && (
        <Checklist
          raceId={race.id}
          title={t('kit.unassigned.title')}
          captions={[t('kit.unassigned.message')]}
          items={kit.unassignedItems}
          onEditItem={setEditedItem}
        />
      )}
    </>
  );
  return (
    <Screen {...screenProps} isScrollable={false}>
      <ScreenList
        data={kit.bags}
        keyExtractor={getBagKey}
        ListHeaderComponent={header}
        renderItem={({item: bag}) => (
          <BagSection
            raceId={race.id}
            bag={bag}
            isOnlyBag={kit.bags.length === 1}
            formatClock={formatClock}
            onAddItems={setExtendedBag}
            onEditItem={setEditedItem}
          />
        )}
      />
      {extendedBag && (
        <AddItemsSheet race={race} bag={extendedBag} onClose={() => setExtendedBag(null)} />
      )}
      {editedItem && (
        <EditItemSheet item={editedItem} bags={kit.bags} onClose={() => setEditedItem(null)} />
      )}
    </Screen>
  );
}

export function KitScreen({route}) {
  const {t} = useTranslation();
  return (
    <PlanScreenFrame needsTime {...route.params} title={t('kit.title')} Content={KitContent} />
  );
}
