import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useCallback, useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {useServices} from '../data/contexts.js';
import {describeError} from '../i18n/describeError.js';
import {defineStyles} from '../theme/index.js';
import {Notice} from './Notice.jsx';

// Above the tab bar, and the button in the footer of a screen or sheet.
const BOTTOM_OFFSET = 96;
const VISIBILITY_MS = {success: 3500, error: 7000};

// A toast lives in the host mounted last. When that host unmounts, as when a sheet closes after a
// save, a toast that has only just appeared moves to the next host.
const HANDOVER_WINDOW_MS = 1000;

let recentToast = null;
let handoverTimer;

function handOverRecentToast() {
  if (recentToast) Toast.show(recentToast);
}

function presentToast(type, message) {
  recentToast = {type, text1: message, visibilityTime: VISIBILITY_MS[type]};
  clearTimeout(handoverTimer);
  handoverTimer = setTimeout(() => (recentToast = null), HANDOVER_WINDOW_MS);
  Toast.show(recentToast);
  AccessibilityInfo.announceForAccessibility(message);
}

export const showToast = message => presentToast('success', message);

/** Returns `showErrorToast(error)`, which also logs the error. */
export function useErrorToast() {
  const {logger} = useServices();
  return useCallback(
    error => {
      logger.logError('screen:action', error);
      presentToast('error', describeError(error));
    },
    [logger],
  );
}

function ToastContent({isVisible, ...props}) {
  const styles = useStyles();
  return (
    isVisible && (
      <View style={styles.container}>
        <Notice testID="toast" style={styles.toast} {...props} />
      </View>
    )
  );
}

const TOAST_CONFIG = {
  success: ({text1, isVisible}) => (
    <ToastContent tone="accent" icon={CircleCheck} title={text1} isVisible={isVisible} />
  ),
  error: ({text1, isVisible}) => <ToastContent tone="danger" title={text1} isVisible={isVisible} />,
};

/** Mounted at the root and inside each modal; the library uses the host mounted last. */
export function ToastHost() {
  const styles = useStyles();
  useEffect(() => handOverRecentToast, []);
  return (
    <View style={styles.overlay}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={useSafeAreaInsets().bottom + BOTTOM_OFFSET}
      />
    </View>
  );
}

const useStyles = defineStyles(({colors, spacing, cardShadow}) => ({
  // A toast covers content, so touches pass through it.
  overlay: {position: 'absolute', bottom: 0, left: 0, right: 0, pointerEvents: 'none'},
  container: {alignSelf: 'stretch', paddingHorizontal: spacing.lg, pointerEvents: 'none'},
  toast: {borderWidth: 1, borderColor: colors.controlBorder, boxShadow: cardShadow},
}));
