import {ActualSplitsScreen} from '../../screens/Analysis/ActualSplitsScreen.jsx';
import {AnalysisScreen} from '../../screens/Analysis/AnalysisScreen.jsx';
import {ResultEntryScreen} from '../../screens/ResultEntry/ResultEntryScreen.jsx';

export const resultsScreens = {
  ResultEntry: ResultEntryScreen,
  Analysis: AnalysisScreen,
  ActualSplits: ActualSplitsScreen,
};
