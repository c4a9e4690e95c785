import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {themes} from './tokens.js';

export {themes};
export const ThemeContext = createContext(themes.light);
export const useTheme = () => useContext(ThemeContext);

/** Returns a hook that resolves `buildStyles(theme)` for the current theme, once per theme. */
export function defineStyles(buildStyles) {
  const stylesByScheme = {};
  const resolveStyles = theme =>
    (stylesByScheme[theme.scheme] ??= StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return resolveStyles(useTheme());
  };
}
