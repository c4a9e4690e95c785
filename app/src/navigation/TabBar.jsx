import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Text, Touchable} from '../components/index.js';
import {ThemeContext, defineStyles, inverseTheme} from '../theme/index.js';

export function TabBar({state, navigation, insets, icons}) {
  const {t} = useTranslation();
  const styles = useStyles();

  function selectTab(route) {
    navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <ThemeContext value={inverseTheme}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textMuted';
          const label = t(`common.tabs.${route.name}`);
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              style={styles.tab}
              onPress={() => selectTab(route)}
            >
              <Icon icon={icons[route.name]} color={color} size={24} />
              <Text variant="small" color={color} maxFontSizeMultiplier={1.2} numberOfLines={1}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </ThemeContext>
    </View>
  );
}

const useStyles = defineStyles(({colors, spacing}) => ({
  bar: {flexDirection: 'row', backgroundColor: colors.surfaceInverse},
  tab: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs, height: 66},
}));
