import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

/** File systems allow 255 bytes in a name, and a code point takes up to 4. */
const MAX_FILE_NAME_CODE_POINTS = 60;
const MAX_EXTENSION_CODE_POINTS = 8;

/** Returns one path segment that is valid in a file URI and keeps the extension. */
export function sanitizeFileName(fileName: string): string {
  const safeName = fileName.replace(/^\.+|[\u0000-\u001f/\\:*?"<>|[\]{}^`%#]/g, '_');
  const codePoints = Array.from(safeName || '_');
  const excessCount = codePoints.length - MAX_FILE_NAME_CODE_POINTS;
  if (excessCount > 0) {
    codePoints.splice(MAX_FILE_NAME_CODE_POINTS - MAX_EXTENSION_CODE_POINTS, excessCount);
  }
  return codePoints.join('');
}

export function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'files');
}

/** In the document directory, because the system may purge the cache directory. */
export function getImageDirectory(): Directory {
  return new Directory(Paths.document, 'images');
}

/** Each file gets its own directory, so equal names cannot overwrite a file that is being shared. */
export function allocateTemporaryFile(fileName: string): File {
  const directory = new Directory(getTemporaryDirectory(), randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, sanitizeFileName(fileName));
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
