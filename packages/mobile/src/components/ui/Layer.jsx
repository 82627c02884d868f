import { createContext, useContext, useId, useLayoutEffect, useState } from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';

const EVERY_WAY_UP = ['portrait', 'portrait-upside-down', 'landscape'];

const SetUpperLayers = createContext(null);

function LowestLayer(lowest) {
  const [upper, setUpper] = useState({});
  const layers = Object.entries({ lowest, ...upper });
  const [, top] = layers.at(-1);

  return (
    // Not animated: iOS drops a Modal that opens while another is still sliding away.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={EVERY_WAY_UP}
      onRequestClose={top.onClose}
    >
      <SetUpperLayers value={setUpper}>
        {layers.map(([id, layer]) => (
          <View
            key={id}
            collapsable={false}
            aria-hidden={layer !== top}
            onAccessibilityEscape={layer.onClose}
            style={StyleSheet.absoluteFill}
          >
            {layer.children}
          </View>
        ))}
      </SetUpperLayers>
    </Modal>
  );
}

function UpperLayer(layer) {
  const id = useId();
  const setUpper = useContext(SetUpperLayers);
  useLayoutEffect(() => setUpper((upper) => ({ ...upper, [id]: layer })), [setUpper, id, layer]);
  useLayoutEffect(() => () => setUpper(({ [id]: closed, ...upper }) => upper), [setUpper, id]);
  return null;
}

/**
 * Covers the whole screen for as long as it is rendered. A layer opened from inside another shares
 * its Modal, since iOS freezes when a Modal is closed while it still shows a second one.
 */
export function Layer(props) {
  // A keyboard that is already open would hide the layer's foot.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return useContext(SetUpperLayers) ? <UpperLayer {...props} /> : <LowestLayer {...props} />;
}
