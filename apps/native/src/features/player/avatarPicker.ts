import { UserFacingError } from '@jabstep/shared';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const UPLOAD_WIDTH_PX = 512;

/** Resolves to a small base64 JPEG, since the server cannot read HEIC, or `null` on cancel. */
export async function pickAvatar(): Promise<string | null> {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsEditing: true,
      aspect: [1, 1],
    });
    if (!assets?.[0]) return null;
    const image = await ImageManipulator.manipulate(assets[0].uri)
      .resize({ width: UPLOAD_WIDTH_PX })
      .renderAsync();
    const { base64 } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: 0.85,
      base64: true,
    });
    return base64 ?? null;
  } catch (cause) {
    throw new UserFacingError('That file is not a photo we can read. Pick another.', { cause });
  }
}
