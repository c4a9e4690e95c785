import {useNavigation} from '@react-navigation/native';
import Backpack from 'lucide-react-native/icons/backpack';
import Flag from 'lucide-react-native/icons/flag';
import Play from 'lucide-react-native/icons/play';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Column, ListGroup, ListRow, Screen, Section} from '../../components/index.js';
import {useRacePlan} from '../../data/racePlan/useRacePlan.js';
import {formatDurationWithUnits} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {StationSheet} from '../Checkpoints/StationSheet.jsx';
import {summarizeSupplies} from '../Nutrition/supplyLabels.js';
import {ForecastStatus} from './ForecastStatus.jsx';
import {GoalTimeSheet} from './GoalTimeSheet.jsx';
import {LegDetails} from './LegDetails.jsx';
import {PlanHero} from './PlanHero.jsx';
import {createPlanLabels} from './planLabels.js';
import {PlanList} from './PlanList.jsx';
import {PlanNotices} from './PlanNotices.jsx';
import {PlanScreenFrame} from './PlanScreenFrame.jsx';
import {PlanToolbar} from './PlanToolbar.jsx';
import {StartCard, StationCard} from './StationCard.jsx';
import {TimelineRow} from './TimelineRow.jsx';

function RacePlanContent({planning, screenProps}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatters = useUnitFormatters();
  const [isEditingGoal, setIsEditingGoal] = useState(false);
  const [editedLeg, setEditedLeg] = useState(null);
  const {race, profile, times} = planning;
  const {plan, weather} = useRacePlan(planning);
  const labels = createPlanLabels({race, startMs: plan.startMs, formatters});

  const header = (
    <Column gap="lg">
      <PlanHero plan={plan} profile={profile} hasGoal={times.goalS !== null} labels={labels} />
      <PlanToolbar
        view={{planning, plan, labels, formatters}}
        onEditGoal={() => setIsEditingGoal(true)}
      />
      <PlanNotices race={race} plan={plan} />
      <ListGroup>
        <ListRow
          icon={Backpack}
          title={t('nutrition.packing.title', {
            time: formatDurationWithUnits(plan.packing.durationS),
          })}
          subtitle={summarizeSupplies(plan.packing.supplies, formatters)}
          onPress={() => navigation.navigate('Nutrition', {raceId: race.id})}
        />
      </ListGroup>
      <Section title={t('racePlan.legs')}>
        <ForecastStatus weather={weather} />
        <TimelineRow node={{icon: Play}} below={plan.legs[0]}>
          <StartCard labels={labels} />
        </TimelineRow>
      </Section>
    </Column>
  );

  const renderLeg = ({item: leg, index}) => (
    <>
      <TimelineRow above={leg} below={leg}>
        <LegDetails leg={leg} labels={labels} />
      </TimelineRow>
      <TimelineRow
        above={leg}
        below={plan.legs[index + 1]}
        node={leg.checkpoint ? {label: leg.number} : {icon: Flag}}
      >
        <StationCard leg={leg} labels={labels} onPress={() => setEditedLeg(leg)} />
      </TimelineRow>
    </>
  );

  return (
    <Screen {...screenProps} isScrollable={false}>
      <PlanList
        data={plan.legs}
        keyExtractor={leg => leg.checkpoint?.id ?? 'finish'}
        ListHeaderComponent={header}
        renderItem={renderLeg}
      />
      {isEditingGoal && (
        <GoalTimeSheet race={race} times={times} onClose={() => setIsEditingGoal(false)} />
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
