import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Footprints from 'lucide-react-native/icons/footprints';
import House from 'lucide-react-native/icons/house';
import Mountain from 'lucide-react-native/icons/mountain';
import UserRound from 'lucide-react-native/icons/user-round';
import {LiveRaceBanner} from '../components/recording/LiveRaceBanner.jsx';
import {WorkoutBanner} from '../components/recording/WorkoutBanner.jsx';
import {HistoryScreen} from '../screens/History/HistoryScreen.jsx';
import {HomeScreen} from '../screens/Home/HomeScreen.jsx';
import {RunnerProfileScreen} from '../screens/Profile/RunnerProfileScreen.jsx';
import {RacesScreen} from '../screens/Races/RacesScreen.jsx';
import {TrainingScreen} from '../screens/Training/TrainingScreen.jsx';
import {TabBar} from './TabBar.jsx';
import {renderTabLayout, renderTabNavigatorLayout} from './TabLayout.jsx';
import {useGoalToasts} from './useGoalToasts.js';
import {useIncomingFileNavigation} from './useIncomingFileNavigation.js';
import {useNotificationNavigation} from './useNotificationNavigation.js';

const Tabs = createBottomTabNavigator();
const TAB_ICONS = {
  Home: House,
  Races: Mountain,
  Training: CalendarDays,
  History: Footprints,
  Profile: UserRound,
};

function renderTabBar(props) {
  return (
    <>
      <LiveRaceBanner />
      <WorkoutBanner />
      <TabBar {...props} icons={TAB_ICONS} />
    </>
  );
}

export function TabNavigator() {
  useNotificationNavigation();
  useIncomingFileNavigation();
  useGoalToasts();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      layout={renderTabNavigatorLayout}
      screenLayout={renderTabLayout}
      screenOptions={{headerShown: false}}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Races" component={RacesScreen} />
      <Tabs.Screen name="Training" component={TrainingScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Profile" component={RunnerProfileScreen} />
    </Tabs.Navigator>
  );
}
