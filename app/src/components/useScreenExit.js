import {useNavigation} from '@react-navigation/native';

const METHOD_NAMES = ['goBack', 'pop', 'popTo', 'replace'];

/**
 * The navigation methods that remove this screen, for use after an `await`. They do nothing once the runner has
 * left it, because they would then remove the screen that is showing, which can be the tabs.
 */
export function useScreenExit() {
  const navigation = useNavigation();
  const guardMethod =
    name =>
    (...parameters) => {
      if (navigation.isFocused()) navigation[name](...parameters);
    };
  return Object.fromEntries(METHOD_NAMES.map(name => [name, guardMethod(name)]));
}
