import Flag from 'lucide-react-native/icons/flag';
import Play from 'lucide-react-native/icons/play';
import {useCallback, useDeferredValue} from 'react';
import {Column} from '../../components/index.js';
import {ScreenList} from '../../components/ScreenList.jsx';
import {LegDetails} from './LegDetails.jsx';
import {StartCard, StationCard} from './StationCard.jsx';
import {TimelineRow} from './TimelineRow.jsx';

// Keys by position keep the cells in reading order when a checkpoint is inserted.
const getLegKey = leg => String(leg.number);

/** The start and every leg, in one scrolling list below `children`. */
export function LegTimeline({plan, labels, onEditLeg, children}) {
  // After an edit the summary paints first, and the legs follow.
  const legs = useDeferredValue(plan.legs);
  const renderLeg = useCallback(
    ({item: leg, index}) => (
      <>
        <TimelineRow above={leg} below={leg}>
          <LegDetails leg={leg} labels={labels} />
        </TimelineRow>
        <TimelineRow
          above={leg}
          below={legs[index + 1]}
          node={leg.checkpoint ? {label: leg.number} : {icon: Flag}}
        >
          <StationCard leg={leg} labels={labels} onPress={() => onEditLeg(leg)} />
        </TimelineRow>
      </>
    ),
    [legs, labels, onEditLeg],
  );
  const header = (
    <Column gap="sm">
      <Column gap="lg">{children}</Column>
      <TimelineRow node={{icon: Play}} below={legs[0]}>
        <StartCard labels={labels} />
      </TimelineRow>
    </Column>
  );
  return (
    <ScreenList
      data={legs}
      keyExtractor={getLegKey}
      ListHeaderComponent={header}
      renderItem={renderLeg}
    />
  );
}
