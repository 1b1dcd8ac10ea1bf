import AsyncStorage from '@react-native-async-storage/async-storage';

interface StoredScan {
  id: string;
  scannedAt: string;
}

export interface ScanStorage<Item> {
  /** Resolves to the user's items, oldest first. */
  read(userId: string): Promise<Item[]>;
  write(userId: string, items: readonly Item[]): Promise<void>;
  remove(userId: string, items: readonly Item[]): Promise<void>;
}

/** An unreadable entry stays in storage, and does not keep the others from syncing. */
function parseEntry<Item>(key: string, json: string | null): Item[] {
  try {
    return json === null ? [] : [JSON.parse(json)];
  } catch (error) {
    console.warn(`Stored scan with key=${key} is not valid JSON`, error);
    return [];
  }
}

/** Gives each item its own key, so that no write can replace another item. */
export function createScanStorage<Item extends StoredScan>(keyPrefix: string): ScanStorage<Item> {
  const buildKey = (userId: string, id: string): string => `${keyPrefix}:${userId}:${id}`;
  return {
    async read(userId) {
      const allKeys = await AsyncStorage.getAllKeys();
      const entries = await AsyncStorage.multiGet(
        allKeys.filter((key) => key.startsWith(buildKey(userId, ''))),
      );
      return entries
        .flatMap(([key, json]) => parseEntry<Item>(key, json))
        .sort((first, second) => Date.parse(first.scannedAt) - Date.parse(second.scannedAt));
    },
    async write(userId, items) {
      await AsyncStorage.multiSet(
        items.map((item) => [buildKey(userId, item.id), JSON.stringify(item)]),
      );
    },
    async remove(userId, items) {
      await AsyncStorage.multiRemove(items.map((item) => buildKey(userId, item.id)));
    },
  };
}
