import { Image as ExpoImage } from 'expo-image';
import { StyleSheet } from 'react-native';

/** Fills its parent with the image at `source` (`{uri, headers}`). The disk cache serves it offline. */
export default function Image({ source, label, onError }) {
  return (
    <ExpoImage
      accessible
      accessibilityLabel={label}
      source={source}
      cachePolicy="memory-disk"
      contentFit="contain"
      style={StyleSheet.absoluteFill}
      onError={onError}
    />
  );
}
