// Each map goes from route name to component; its first entry is the initial route.
import {ActivityDetailScreen} from '../screens/ActivityDetail/ActivityDetailScreen.jsx';
import {ActivityFormScreen} from '../screens/ActivityForm/ActivityFormScreen.jsx';
import {ActualSplitsScreen} from '../screens/Analysis/ActualSplitsScreen.jsx';
import {AnalysisScreen} from '../screens/Analysis/AnalysisScreen.jsx';
import {OfficialSplitsScreen} from '../screens/Analysis/OfficialSplitsScreen.jsx';
import {CheckpointsScreen} from '../screens/Checkpoints/CheckpointsScreen.jsx';
import {WaypointPickerScreen} from '../screens/Checkpoints/WaypointPickerScreen.jsx';
import {KitScreen} from '../screens/Kit/KitScreen.jsx';
import {CheckpointTableScreen} from '../screens/CheckpointTable/CheckpointTableScreen.jsx';
import {LiveRaceScreen} from '../screens/LiveRace/LiveRaceScreen.jsx';
import {LiveRunScreen} from '../screens/LiveWorkout/LiveRunScreen.jsx';
import {LiveStrengthScreen} from '../screens/LiveWorkout/LiveStrengthScreen.jsx';
import {MentalLogScreen} from '../screens/MentalLog/MentalLogScreen.jsx';
import {MyFoodScreen} from '../screens/MyFood/MyFoodScreen.jsx';
import {NutritionScreen} from '../screens/Nutrition/NutritionScreen.jsx';
import {OnboardingImportScreen} from '../screens/Onboarding/OnboardingImportScreen.jsx';
import {OnboardingScreen} from '../screens/Onboarding/OnboardingScreen.jsx';
import {OnboardingSourcesScreen} from '../screens/Onboarding/OnboardingSourcesScreen.jsx';
import {PastResultScreen} from '../screens/PastResult/PastResultScreen.jsx';
import {OpenFileScreen} from '../screens/OpenFile/OpenFileScreen.jsx';
import {PastFinishersScreen} from '../screens/PastFinishers/PastFinishersScreen.jsx';
import {PlanSetupScreen} from '../screens/PlanSetup/PlanSetupScreen.jsx';
import {RaceDetailScreen} from '../screens/RaceDetail/RaceDetailScreen.jsx';
import {RaceFormScreen} from '../screens/RaceForm/RaceFormScreen.jsx';
import {RaceLinksScreen} from '../screens/RaceLinks/RaceLinksScreen.jsx';
import {RacePlanScreen} from '../screens/RacePlan/RacePlanScreen.jsx';
import {RankingScreen} from '../screens/Ranking/RankingScreen.jsx';
import {ResultEntryScreen} from '../screens/ResultEntry/ResultEntryScreen.jsx';
import {SeasonScreen} from '../screens/Season/SeasonScreen.jsx';
import {SettingsScreen} from '../screens/Settings/SettingsScreen.jsx';
import {ImportActivitiesScreen} from '../screens/Sources/ImportActivitiesScreen.jsx';
import {ImportProgressScreen} from '../screens/Sources/ImportProgressScreen.jsx';
import {SplitsScreen} from '../screens/Splits/SplitsScreen.jsx';
import {SubscriptionScreen} from '../screens/Subscription/SubscriptionScreen.jsx';
import {MagicLinkSentScreen} from '../screens/Welcome/MagicLinkSentScreen.jsx';
import {SignInScreen} from '../screens/Welcome/SignInScreen.jsx';
import {WelcomeScreen} from '../screens/Welcome/WelcomeScreen.jsx';
import {TabNavigator} from './TabNavigator.jsx';

export const SIGNED_OUT_SCREENS = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  MagicLinkSent: MagicLinkSentScreen,
};

export const ONBOARDING_SCREENS = {
  Onboarding: OnboardingScreen,
  OnboardingSources: OnboardingSourcesScreen,
  OnboardingImport: OnboardingImportScreen,
  PastResult: PastResultScreen,
};

export const SIGNED_IN_SCREENS = {
  Tabs: TabNavigator,
  RaceDetail: RaceDetailScreen,
  RaceForm: RaceFormScreen,
  Checkpoints: CheckpointsScreen,
  CheckpointTable: CheckpointTableScreen,
  PastFinishers: PastFinishersScreen,
  Nutrition: NutritionScreen,
  MyFood: MyFoodScreen,
  Kit: KitScreen,
  RacePlan: RacePlanScreen,
  RaceLinks: RaceLinksScreen,
  Splits: SplitsScreen,
  WaypointPicker: WaypointPickerScreen,
  LiveRace: LiveRaceScreen,
  ResultEntry: ResultEntryScreen,
  PastResult: PastResultScreen,
  Analysis: AnalysisScreen,
  ActualSplits: ActualSplitsScreen,
  OfficialSplits: OfficialSplitsScreen,
  MentalLog: MentalLogScreen,
  PlanSetup: PlanSetupScreen,
  Season: SeasonScreen,
  LiveRun: LiveRunScreen,
  LiveStrength: LiveStrengthScreen,
  ImportActivities: ImportActivitiesScreen,
  OpenFile: OpenFileScreen,
  ImportProgress: ImportProgressScreen,
  ActivityDetail: ActivityDetailScreen,
  ActivityForm: ActivityFormScreen,
  Settings: SettingsScreen,
  Subscription: SubscriptionScreen,
  Ranking: RankingScreen,
};
