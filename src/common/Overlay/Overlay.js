import { NavigationContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { OverlayHostContext } from './OverlayHost';
import OverlaySurface from './OverlaySurface';

/**
 * Shows an `OverlaySurface`, whose props it takes, in the `OverlayHost` while mounted. With
 * `locksLayout` false, the screen underneath follows a change of the window's size class.
 */
export default function Overlay({
  label,
  locksLayout = true,
  ...surfaceProps
}) {
  const id = useId();
  const { setLayer, removeLayer } = useContext(OverlayHostContext);
  const navigation = useContext(NavigationContext);
  const [initialWidth] = useState(useBreakpoint().width);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => removeLayer(id);
  }, [id, removeLayer]);

  useLayoutEffect(() => {
    setLayer({
      id,
      label,
      lockedWidth: locksLayout && initialWidth,
      onClose: surfaceProps.onClose,
      element: (
        <NavigationContext value={navigation}>
          <OverlaySurface {...surfaceProps} />
        </NavigationContext>
      ),
    });
  });

  return null;
}
