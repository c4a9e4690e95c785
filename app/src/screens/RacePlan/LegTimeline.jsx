import Flag from 'lucide-react-native/icons/flag';
import Play from 'lucide-react-native/icons/play';
import {useCallback, useMemo} from 'react';
import {Column} from '../../components/index.js';
import {ScreenList} from '../../components/ScreenList.jsx';
import {EarlierNotes} from './EarlierNotes.jsx';
import {LegDetails} from './LegDetails.jsx';
import {PlanTableHeader, PlanTableRow, listPlanColumns} from './PlanTable.jsx';
import {StartCard, StationCard} from './StationCard.jsx';
import {TimelineRow} from './TimelineRow.jsx';

// Keys by index keep the cells in reading order when a checkpoint is inserted.
const getLegKey = leg => String(leg.number);

/** Every leg, as cards or as the table that `view` names, in one scrolling list below `children`. */
export function LegTimeline({plan, view, labels, legNotes, onEditLeg, children}) {
  const {legs} = plan;
  const columns = useMemo(
    () => (view === 'cards' ? null : listPlanColumns({view, plan, labels})),
    [view, plan, labels],
  );
  const renderLeg = useCallback(
    ({item: leg, index}) =>
      columns ? (
        <>
          <PlanTableRow leg={leg} columns={columns} onPress={() => onEditLeg(leg)} />
          <EarlierNotes notes={legNotes[index]} />
        </>
      ) : (
        <>
          <TimelineRow above={leg} below={leg}>
            <LegDetails leg={leg} labels={labels} />
            <EarlierNotes notes={legNotes[index]} />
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
    [legs, columns, labels, legNotes, onEditLeg],
  );
  const header = (
    <Column gap="sm">
      <Column gap="lg">{children}</Column>
      {columns ? (
        <PlanTableHeader columns={columns} />
      ) : (
        <TimelineRow node={{icon: Play}} below={legs[0]}>
          <StartCard labels={labels} />
        </TimelineRow>
      )}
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
