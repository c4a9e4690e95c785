import {CheckpointsScreen} from '../../screens/Checkpoints/CheckpointsScreen.jsx';
import {WaypointPickerScreen} from '../../screens/Checkpoints/WaypointPickerScreen.jsx';
import {NutritionScreen} from '../../screens/Nutrition/NutritionScreen.jsx';
import {RacePlanScreen} from '../../screens/RacePlan/RacePlanScreen.jsx';
import {SplitsScreen} from '../../screens/Splits/SplitsScreen.jsx';

export const racePlanScreens = {
  Checkpoints: CheckpointsScreen,
  Nutrition: NutritionScreen,
  RacePlan: RacePlanScreen,
  Splits: SplitsScreen,
  WaypointPicker: WaypointPickerScreen,
};
