import {memoizeByIdentity} from '@ridgepace/shared';
import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {inverseTheme, themes} from './tokens.js';

export {inverseTheme, themes};
export const ThemeContext = createContext(themes.light);
export const useTheme = () => useContext(ThemeContext);

/** Returns a hook that resolves `buildStyles(theme)` for the current theme, once per theme. */
export function defineStyles(buildStyles) {
  const resolveStyles = memoizeByIdentity(theme => StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return resolveStyles(useTheme());
  };
}
