import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen, Section, SegmentedControl, useAction} from '../../components/index.js';
import {PackingLinks} from '../../components/packing/PackingLinks.jsx';
import {RaceLinksRow} from '../../components/raceLinks/RaceLinkRows.jsx';
import {GoalTimeSheet} from '../../components/racePlan/GoalTimeSheet.jsx';
import {PlanScreenFrame} from '../../components/racePlan/PlanScreenFrame.jsx';
import {StationSheet} from '../../components/racePlan/StationSheet.jsx';
import {TargetSelector} from '../../components/racePlan/TargetSelector.jsx';
import {usePlanView} from '../../data/racePlan/usePlanView.js';
import {useRacePlan} from '../../data/racePlan/useRacePlan.js';
import {useEarlierLegNotes} from '../../data/results/useLegNotes.js';
import {createPlanLabels} from '../../i18n/racePlan/planLabels.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {LegTimeline} from './LegTimeline.jsx';
import {PlanHero} from './PlanHero.jsx';
import {ConditionsStatus, PlanNotices} from './PlanNotices.jsx';
import {PlanToolbar} from './PlanToolbar.jsx';

function RacePlanContent({planning, screenProps}) {
  const {t} = useTranslation();
  const formatters = useUnitFormatters();
  const [isEditingGoal, setIsEditingGoal] = useState(false);
  const [editedLeg, setEditedLeg] = useState(null);
  const {race, schedules} = planning;
  const {plan, weather} = useRacePlan(planning);
  const legNotes = useEarlierLegNotes(planning);
  const {views, view, saveView} = usePlanView(plan);
  const [changeView] = useAction(saveView);
  const labels = useMemo(() => createPlanLabels(race, formatters), [race, formatters]);

  return (
    <Screen {...screenProps} isScrollable={false}>
      <LegTimeline
        plan={plan}
        view={view}
        labels={labels}
        legNotes={legNotes}
        onEditLeg={setEditedLeg}
      >
        <PlanHero plan={plan} planning={planning} labels={labels} />
        <PlanToolbar
          view={{planning, plan, labels, formatters}}
          onEditGoal={() => setIsEditingGoal(true)}
        />
        {plan.goals.length > (schedules.estimate ? 0 : 1) && <TargetSelector planning={planning} />}
        <PlanNotices race={race} plan={plan} />
        <PackingLinks raceId={race.id} legs={plan.legs}>
          <RaceLinksRow raceId={race.id} />
        </PackingLinks>
        <Section title={t('racePlan.legs', {count: plan.legs.length})}>
          {views.length > 1 && (
            <SegmentedControl
              label={t('racePlan.view')}
              options={views.map(value => ({value, label: t(`racePlan.views.${value}`)}))}
              value={view}
              onChange={changeView}
            />
          )}
          {view === 'cards' && <ConditionsStatus race={race} plan={plan} weather={weather} />}
        </Section>
      </LegTimeline>
      {isEditingGoal && (
        <GoalTimeSheet planning={planning} onClose={() => setIsEditingGoal(false)} />
      )}
      {editedLeg && (
        <StationSheet
          planning={planning}
          checkpoint={editedLeg.checkpoint}
          onClose={() => setEditedLeg(null)}
        />
      )}
    </Screen>
  );
}

export function RacePlanScreen({route}) {
  const {t} = useTranslation();
  return (
    <PlanScreenFrame
      needsTime
      {...route.params}
      title={t('racePlan.title')}
      Content={RacePlanContent}
    />
  );
}
