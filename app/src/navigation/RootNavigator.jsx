import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useRuntime, useSessionState} from '../data/contexts.js';
import {useTheme} from '../theme/index.js';
import {MainTabs} from './MainTabs.jsx';
import {navigationRef} from './navigationRef.js';
import {accountScreens, onboardingScreens, signedOutScreens} from './routes/account.js';
import {liveScreens} from './routes/live.js';
import {progressScreens} from './routes/progress.js';
import {racePlanScreens} from './routes/racePlan.js';
import {racesScreens} from './routes/races.js';
import {resultsScreens} from './routes/results.js';
import {sourcesScreens} from './routes/sources.js';
import {trainingScreens} from './routes/training.js';
import {workoutsScreens} from './routes/workouts.js';
import {renderScreenLayout} from './ScreenErrorBoundary.jsx';

const Stack = createNativeStackNavigator();

// Each map goes from route name to component; its first entry is the initial route.
const SIGNED_IN_SCREENS = {
  Tabs: MainTabs,
  ...accountScreens,
  ...liveScreens,
  ...progressScreens,
  ...racePlanScreens,
  ...racesScreens,
  ...resultsScreens,
  ...sourcesScreens,
  ...trainingScreens,
  ...workoutsScreens,
};

function selectScreens(runtime, needsOnboarding) {
  if (!runtime) return signedOutScreens;
  return needsOnboarding ? onboardingScreens : SIGNED_IN_SCREENS;
}

export function RootNavigator() {
  const {scheme, colors} = useTheme();
  const screens = selectScreens(useRuntime(), useSessionState().needsOnboarding);
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      ref={navigationRef}
      documentTitle={{enabled: false}}
      theme={{...baseTheme, colors: {...baseTheme.colors, background: colors.background}}}
    >
      <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{headerShown: false}}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
