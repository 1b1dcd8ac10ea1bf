import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { PickedFile } from '../interfaces/files';
import { allocateTemporaryFile } from './fileLocations';

// Android's document providers label CSV files with any of the first five.
const SPREADSHEET_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

/** Android re-encodes HEIC as JPEG only for a quality below 1. */
const IMAGE_QUALITY = 0.85;

/** Moves the picker's copy to where `clearAll` deletes it. */
function storePickedFile(sourceUri: string, fileName: string): PickedFile {
  const file = allocateTemporaryFile(fileName);
  new File(sourceUri).moveSync(file);
  // Expo's fetch rejects React Native's `{ uri }` form parts, and reads a `File` through `bytes()`.
  return {
    uri: file.uri,
    fileName,
    mimeType: file.type,
    sizeBytes: file.size,
    formDataValue: file,
  };
}

export async function pickSpreadsheet(): Promise<PickedFile | null> {
  const result = await getDocumentAsync({
    type: SPREADSHEET_MIME_TYPES,
    copyToCacheDirectory: true,
  });
  const asset = result.assets?.[0];
  return asset ? storePickedFile(asset.uri, asset.name) : null;
}

export async function pickImage(): Promise<PickedFile | null> {
  const result = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    quality: IMAGE_QUALITY,
    // The default mode on iOS returns HEIC unchanged, whatever the quality.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const asset = result.assets?.[0];
  // `asset.fileName` can keep the extension of the original, such as `.heic`.
  return asset ? storePickedFile(asset.uri, `photo${new File(asset.uri).extension}`) : null;
}
