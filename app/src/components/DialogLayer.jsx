import {useEffect} from 'react';
import {AccessibilityInfo, Modal, Platform, StyleSheet, View} from 'react-native';

/** Covers the whole display, including the system bars. `onClose` handles Android's back button. */
export function ModalLayer({label, onClose, children}) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

function OverlayLayer({label, onClose, children}) {
  useEffect(() => void AccessibilityInfo.announceForAccessibility(label), [label]);
  return (
    <View accessibilityViewIsModal style={StyleSheet.absoluteFill} onAccessibilityEscape={onClose}>
      {children}
    </View>
  );
}

/**
 * The layer of a dialog whose answer may close or open a ModalLayer. UIKit drops a presentation or
 * dismissal that starts during another, which would leave a closed sheet blocking the app.
 */
export const DialogLayer = Platform.OS === 'ios' ? OverlayLayer : ModalLayer;
