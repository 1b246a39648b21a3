import { render } from '@testing-library/react-native';
import { Image as ExpoImage } from 'expo-image';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import Image from './Image';
import { clearImageCache, pickPhoto } from './images';

jest.mock('expo-image', () => ({
  Image: Object.assign(
    jest.fn(() => null),
    { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
  ),
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

describe.each([
  ['ios', 'file:///var/mobile/tmp/A1.jpg', 'image/jpg'],
  [
    'android',
    'file:///data/cache/rn_image_picker_lib_temp_1.jpg',
    'image/jpeg',
  ],
])('%s', (os, uri, type) => {
  const source = {
    uri: 'https://api.test/files/plan-1',
    headers: { Authorization: 'Bearer token-1' },
  };

  beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', os);
    launchImageLibrary.mockResolvedValue({
      assets: [{ uri, type, fileName: 'plan.jpg', fileSize: 2048 }],
    });
  });

  test('a photo has the shape of a picked document', async () => {
    expect(await pickPhoto()).toEqual({
      uri,
      type,
      name: 'plan.jpg',
      size: 2048,
    });
  });

  test('the picker converts HEIC photos', async () => {
    await pickPhoto();

    expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({
      assetRepresentationMode: 'compatible',
      quality: 0.9,
    });
  });

  test('a cancelled pick gives null', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await pickPhoto()).toBeNull();
  });

  test('a failed pick rejects', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'others' });

    await expect(pickPhoto()).rejects.toThrow('errorCode others');
  });

  test('an image is requested with the headers of its source', () => {
    render(<Image source={source} />);

    expect(ExpoImage.mock.lastCall[0].source).toEqual(source);
  });

  test('an image is cached on disk, for an offline start', () => {
    render(<Image source={source} />);

    expect(ExpoImage.mock.lastCall[0].cachePolicy).toBe('memory-disk');
  });

  test.each(['clearMemoryCache', 'clearDiskCache'])(
    'clearImageCache calls %s',
    async methodName => {
      await clearImageCache();

      expect(ExpoImage[methodName]).toHaveBeenCalled();
    },
  );
});
