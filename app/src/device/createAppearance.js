/** Applies the app's theme to native views, such as date pickers, share sheets and selection menus. */
export function createAppearance({nativeAppearance}) {
  return {
    applyTheme: themeName =>
      nativeAppearance.setColorScheme(themeName === 'system' ? 'unspecified' : themeName),
  };
}
