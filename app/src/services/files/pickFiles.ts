import { getDocumentAsync } from 'expo-document-picker';
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { ticketWords } from '@/words/tickets';

import type { PickedFile } from './types';

const CAMERA_QUALITY = 0.8;

export type FileSource = 'camera' | 'photos' | 'documents';

export class PhotoPermissionError extends Error {}

/** Resolves to [] if the user cancels. Only the camera needs a permission: the system pickers do not. */
export async function pickFiles(source: FileSource): Promise<PickedFile[]> {
  switch (source) {
    case 'camera': {
      const { granted } = await requestCameraPermissionsAsync();
      if (!granted) throw new PhotoPermissionError('Camera permission was denied');
      return toPickedFiles(await launchCameraAsync({ quality: CAMERA_QUALITY }));
    }
    case 'photos':
      return toPickedFiles(
        await launchImageLibraryAsync({ mediaTypes: ['images'], allowsMultipleSelection: true }),
      );
    case 'documents': {
      const type = ['application/pdf', 'image/*'];
      const { assets } = await getDocumentAsync({ type, multiple: true, base64: false });
      return assets ?? [];
    }
  }
}

function toPickedFiles({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ fileName, uri, file }) => ({
    name: fileName || ticketWords.defaultPhotoName,
    uri,
    file,
  }));
}
