import AsyncStorage from '@react-native-async-storage/async-storage';

/** Android cannot read an entry over 2 MB, and one UTF-16 code unit takes up to 3 bytes. */
export const CHUNK_LENGTH = 500_000;

const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

const getChunkKeyPrefix = (key: string): string => `chunk:${key}:`;

function getChunkKey(key: string, index: number): string {
  return index === 0 ? key : getChunkKeyPrefix(key) + index;
}

/** Only the last chunk is shorter than `CHUNK_LENGTH`. No chunk ends inside a surrogate pair. */
function splitIntoChunks(value: string): string[] {
  if (value.length < CHUNK_LENGTH) return [value];
  const isInsidePair = (value.codePointAt(CHUNK_LENGTH - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT;
  const endIndex = CHUNK_LENGTH + (isInsidePair ? 1 : 0);
  return [value.slice(0, endIndex), ...splitIntoChunks(value.slice(endIndex))];
}

/** AsyncStorage for values of any length. A short value is one ordinary entry. */
export const chunkedStorage = {
  async getItem(key: string): Promise<string | null> {
    let chunk = await AsyncStorage.getItem(key);
    if (chunk === null) return null;
    const chunks = [chunk];
    while (chunk.length >= CHUNK_LENGTH) {
      chunk = (await AsyncStorage.getItem(getChunkKey(key, chunks.length))) ?? '';
      chunks.push(chunk);
    }
    return chunks.join('');
  },

  async setItem(key: string, value: string): Promise<void> {
    await AsyncStorage.multiSet(
      splitIntoChunks(value).map((chunk, index) => [getChunkKey(key, index), chunk]),
    );
  },

  async removeItem(key: string): Promise<void> {
    await AsyncStorage.removeItem(key);
    const allKeys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(
      allKeys.filter((storedKey) => storedKey.startsWith(getChunkKeyPrefix(key))),
    );
  },
};
