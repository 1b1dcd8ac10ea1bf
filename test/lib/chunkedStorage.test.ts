import AsyncStorage from '@react-native-async-storage/async-storage';

import { CHUNK_LENGTH, chunkedStorage } from '@/lib/chunkedStorage';

afterEach(() => AsyncStorage.clear());

test.each([0, CHUNK_LENGTH - 1, CHUNK_LENGTH, 2 * CHUNK_LENGTH + 1])(
  'a value of length %i is read back whole',
  async (length) => {
    await chunkedStorage.setItem('key', 'a'.repeat(length));

    expect(((await chunkedStorage.getItem('key')) ?? '').length).toBe(length);
  },
);

test('a shorter value does not include the chunks of the one that it replaces', async () => {
  await chunkedStorage.setItem('key', 'a'.repeat(3 * CHUNK_LENGTH));

  await chunkedStorage.setItem('key', 'b'.repeat(CHUNK_LENGTH));

  expect((await chunkedStorage.getItem('key'))?.length).toBe(CHUNK_LENGTH);
});

test('a surrogate pair stays in one chunk', async () => {
  await chunkedStorage.setItem('key', `${'a'.repeat(CHUNK_LENGTH - 1)}𠮷b`);

  expect((await AsyncStorage.getItem('key'))?.slice(-2)).toBe('𠮷');
});

test('removing a value removes all of its chunks', async () => {
  await chunkedStorage.setItem('key', 'a'.repeat(2 * CHUNK_LENGTH + 1));

  await chunkedStorage.removeItem('key');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
