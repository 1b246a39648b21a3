import { createContext, useMemo, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  LayoutWidthContext,
  useScaledWindowWidth,
} from '@/hooks/useBreakpoint';
import ToastHost from '../Toast/ToastHost';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

export const OverlayHostContext = createContext(null);

function LayerStack({ layers }) {
  const topLayer = layers.at(-1);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={topLayer.label}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={topLayer.onClose}
    >
      <GestureHandlerRootView>
        {layers.map(layer => (
          <View
            key={layer.id}
            aria-hidden={layer !== topLayer}
            collapsable={false}
            style={StyleSheet.absoluteFill}
          >
            {layer.element}
          </View>
        ))}
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

/**
 * Stacks every open `Overlay` in one native modal. iOS does not present sibling modals, and it
 * leaves a modal on screen, blocking all touches, when that closes together with a nested one.
 *
 * While a dialog is open, `children` keep their size class. A rotation or a split screen would
 * otherwise remount the component that owns the dialog, and lose what was entered.
 */
export default function OverlayHost({ children }) {
  const windowWidth = useScaledWindowWidth();
  const [layers, setLayers] = useState([]);
  const host = useMemo(
    () => ({
      setLayer: layer =>
        setLayers(current =>
          current.some(({ id }) => id === layer.id)
            ? current.map(other => (other.id === layer.id ? layer : other))
            : [...current, layer],
        ),
      removeLayer: layerId =>
        setLayers(current => current.filter(({ id }) => id !== layerId)),
    }),
    [],
  );
  const lockedWidth = layers.find(layer => layer.lockedWidth)?.lockedWidth;

  return (
    <OverlayHostContext value={host}>
      <LayoutWidthContext value={lockedWidth ?? windowWidth}>
        {children}
      </LayoutWidthContext>
      <LayoutWidthContext value={windowWidth}>
        {layers.length > 0 && <LayerStack layers={layers} />}
      </LayoutWidthContext>
    </OverlayHostContext>
  );
}
