import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useRuntime, useSessionState} from '../data/contexts.js';
import {useTheme} from '../theme/index.js';
import {navigationRef} from './navigationRef.js';
import {ONBOARDING_SCREENS, SIGNED_IN_SCREENS, SIGNED_OUT_SCREENS} from './routes.js';
import {renderScreenLayout} from './ScreenLayout.jsx';

const Stack = createNativeStackNavigator();

function selectScreens(runtime, needsOnboarding) {
  if (!runtime) return SIGNED_OUT_SCREENS;
  return needsOnboarding ? ONBOARDING_SCREENS : SIGNED_IN_SCREENS;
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
