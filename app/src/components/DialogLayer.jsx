import {createContext, useContext, useEffect, useId, useLayoutEffect, useState} from 'react';
import {AccessibilityInfo, Keyboard, Modal, Platform, StyleSheet, View} from 'react-native';

const SetLayersContext = createContext(null);

function RootLayer(rootLayer) {
  const [layersById, setLayersById] = useState({});
  const layers = Object.entries({root: rootLayer, ...layersById});
  const [topId, {label, onClose}] = layers.at(-1);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <SetLayersContext value={setLayersById}>
        {layers.map(([id, {children}]) => (
          <View
            key={id}
            collapsable={false}
            testID="modal-layer"
            aria-hidden={id !== topId}
            inert={id !== topId}
            style={StyleSheet.absoluteFill}
          >
            {children}
          </View>
        ))}
      </SetLayersContext>
    </Modal>
  );
}

function NestedLayer(layer) {
  const id = useId();
  const setLayersById = useContext(SetLayersContext);
  useLayoutEffect(
    () => setLayersById(layersById => ({...layersById, [id]: layer})),
    [id, layer, setLayersById],
  );
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setLayersById(({[id]: removedLayer, ...others}) => others);
  }, [id, setLayersById]);
  return null;
}

/**
 * Covers the whole display, including the system bars. `onClose` handles Android's back button. A layer
 * inside another shares its Modal, because UIKit dismisses only one of two modals that close together.
 */
export function ModalLayer(props) {
  return useContext(SetLayersContext) ? <NestedLayer {...props} /> : <RootLayer {...props} />;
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
