import { useCallback, useState } from 'react';

/** Returns `[size, onLayout]`. `size` is null until the view has been measured. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);
  const onLayout = useCallback(
    ({
      nativeEvent: {
        layout: { width, height },
      },
    }) => {
      // A screen that the navigator hides measures 0.
      if (width > 0) {
        setSize(previous =>
          previous?.width === width && previous.height === height
            ? previous
            : { width, height },
        );
      }
    },
    [],
  );
  return [size, onLayout];
}
