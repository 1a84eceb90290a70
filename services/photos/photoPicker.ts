import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  { outcome: 'picked'; uri: string } | { outcome: 'cancelled' | 'refused' | 'failed' };

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** Encoding a new JPEG also drops the original's metadata, such as its location. */
async function resizePhoto({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const savedImage = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return savedImage.uri;
}

/** The picked uri is temporary. The system's library picker needs no permission. */
export async function pickPhoto(source: PhotoSource): Promise<PhotoPickResult> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { outcome: 'refused' };
  }
  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  try {
    const { assets } = await launchPicker({ mediaTypes: ['images'] });
    return assets
      ? { outcome: 'picked', uri: await resizePhoto(assets[0]) }
      : { outcome: 'cancelled' };
  } catch {
    // The device has no camera, or the file is not an image that it can decode.
    return { outcome: 'failed' };
  }
}
