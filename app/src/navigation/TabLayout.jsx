// Visited tabs stay mounted, but only the selected one follows the database, the clock and the theme. It does
// so below a stack screen too, because the back gesture reveals it.
import {createContext, useContext, useLayoutEffect, useState} from 'react';
import {PauseStoreContext, createPauseStore} from '../data/useDatabaseValue.js';
import {ThemeContext, useTheme} from '../theme/index.js';
import {renderScreenLayout} from './ScreenLayout.jsx';

// useNavigationState reports the previous tab after `navigate('Tabs', {screen})`.
const SelectedRouteKeyContext = createContext(null);

function TabLayout({routeKey, children}) {
  const isPaused = useContext(SelectedRouteKeyContext) !== routeKey;
  const [pauseStore] = useState(createPauseStore);
  useLayoutEffect(() => pauseStore.setState({isPaused}), [pauseStore, isPaused]);
  const theme = useTheme();
  const [shownTheme, setShownTheme] = useState(theme);
  if (!isPaused && shownTheme !== theme) setShownTheme(theme);
  return (
    <PauseStoreContext value={pauseStore}>
      <ThemeContext value={shownTheme}>{children}</ThemeContext>
    </PauseStoreContext>
  );
}

/** The tab navigator's `layout`. */
export const renderTabNavigatorLayout = ({state: {routes, index}, children}) => (
  <SelectedRouteKeyContext value={routes[index].key}>{children}</SelectedRouteKeyContext>
);

/** The tab navigator's `screenLayout`. */
export const renderTabLayout = props => (
  <TabLayout routeKey={props.route.key}>{renderScreenLayout(props)}</TabLayout>
);
