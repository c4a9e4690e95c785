import {useTranslation} from 'react-i18next';
import {Column, Screen} from '../../components/index.js';
import {PlanScreenFrame} from '../../components/racePlan/PlanScreenFrame.jsx';
import {ScheduleSwitch, useScheduleSelection} from '../../components/racePlan/ScheduleSwitch.jsx';
import {SplitRow, SplitTableHeader} from '../../components/racePlan/SplitRow.jsx';
import {ScreenList} from '../../components/ScreenList.jsx';
import {useSplits} from '../../data/racePlan/useSplits.js';
import {useTheme} from '../../theme/index.js';

function SplitsContent({planning, screenProps}) {
  const {spacing} = useTheme();
  const selection = useScheduleSelection(planning);
  const {splits, ...rowProps} = useSplits(planning.profile, selection.schedule);
  return (
    <Screen {...screenProps} isScrollable={false}>
      <Column gap="sm" style={{paddingHorizontal: spacing.lg, paddingTop: spacing.sm}}>
        <ScheduleSwitch selection={selection} />
        <SplitTableHeader hasHills={rowProps.hasHills} />
      </Column>
      <ScreenList
        data={splits}
        keyExtractor={split => String(split.distanceM)}
        renderItem={({item}) => <SplitRow split={item} {...rowProps} />}
      />
    </Screen>
  );
}

export function SplitsScreen({route}) {
  const {t} = useTranslation();
  return (
    <PlanScreenFrame
      needsTime
      {...route.params}
      title={t('prediction.splits.title')}
      Content={SplitsContent}
    />
  );
}
