import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { MAX_PHOTO_PIXELS } from '@/rules/limits';
import type { PhotoPick, PhotoPicker, PhotoSource, PhotoStore } from '@/services/photos';

const OPTIONS: ImagePickerOptions = { mediaTypes: 'images' };
const JPEG_QUALITY = 0.8;

const PICK_BY_ERROR_CODE: Partial<Record<string, PhotoPick>> = {
  ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT: { kind: 'no-camera' },
  ERR_USER_REJECTED_PERMISSIONS: { kind: 'denied' },
};

export function createPhotoPicker({ discard }: Pick<PhotoStore, 'discard'>): PhotoPicker {
  async function toPick({ assets }: ImagePickerResult): Promise<PhotoPick> {
    const original = assets?.[0]?.uri;
    if (!original) return { kind: 'cancelled' };
    try {
      return { kind: 'picked', draftUri: await reencode(original) };
    } finally {
      await discard(original);
    }
  }

  async function launch(source: PhotoSource): Promise<PhotoPick> {
    if (source === 'library') return toPick(await launchImageLibraryAsync(OPTIONS));
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? toPick(await launchCameraAsync(OPTIONS)) : { kind: 'denied' };
  }

  return {
    pick: (source) =>
      launch(source).catch(
        (error: { code?: string }) => PICK_BY_ERROR_CODE[error.code ?? ''] ?? Promise.reject(error),
      ),

    async resume() {
      const pending = await getPendingResultAsync();
      return pending && 'assets' in pending ? toPick(pending) : { kind: 'cancelled' };
    },
  };
}

/** Encodes even a small picture anew, which strips its GPS position. */
async function reencode(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker may report a size of 0, or the size before rotation. The decoded one is true.
  const original = await context.renderAsync();
  const longerSide = original.width >= original.height ? 'width' : 'height';
  const image =
    original[longerSide] > MAX_PHOTO_PIXELS
      ? await context.resize({ [longerSide]: MAX_PHOTO_PIXELS }).renderAsync()
      : original;

  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  new Set([context, original, image]).forEach((each) => each.release());
  return saved.uri;
}
