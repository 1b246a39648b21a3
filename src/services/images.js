import { Image } from 'expo-image';
import { launchImageLibrary } from 'react-native-image-picker';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  // With these options both platforms convert HEIC, which the server refuses, to JPEG.
  assetRepresentationMode: 'compatible',
  quality: 0.9,
  maxWidth: 4096,
  maxHeight: 4096,
};

/** Opens the photo library. Returns `{uri, name, size, type}`, or null when the user cancels. */
export async function pickPhoto() {
  const { assets, didCancel, errorCode } =
    await launchImageLibrary(PICKER_OPTIONS);
  if (didCancel) {
    return null;
  }
  if (errorCode) {
    throw new Error(`launchImageLibrary failed with errorCode ${errorCode}`);
  }
  const [{ uri, fileName, fileSize, type }] = assets;
  return { uri, name: fileName ?? 'photo', size: fileSize, type };
}

export function clearImageCache() {
  return Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
