import { getDocumentAsync } from 'expo-document-picker';
import { Image } from 'expo-image';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';

import { sanitizeFileName } from '@/device/expo/fileLocations';
import { files } from '@/device/expo/files';
import { File, fileContents } from '@test/fakes/device/fakeFileSystem';

jest.mock('expo-file-system', () => require('@test/fakes/device/fakeFileSystem'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const RESOURCE = { apiUrl: 'https://api.test', path: '/file', accessToken: 'abc' };
const PDF = { ...RESOURCE, fileName: 'Certificate.pdf', mimeType: 'application/pdf' };
const PLAN = { ...RESOURCE, cacheKey: 'plan', version: '1' };
const download = File.downloadFileAsync;

function failDownload(message: string) {
  download.mockImplementation(async (_url, destination) => {
    destination.write('partial');
    throw new Error(message);
  });
}

function stallDownload() {
  download.mockImplementation(
    (_url, _destination, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
}

function setPickerResult(picker: unknown, uri: string, name?: string) {
  fileContents.set(uri, 'picked');
  (picker as jest.Mock).mockResolvedValue({ canceled: false, assets: [{ uri, name }] });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  fileContents.clear();
  download.mockImplementation(async (_url, destination) => destination.write('content'));
});

describe('downloadFile', () => {
  it('saves the file under its name, with the bearer header', async () => {
    const { uri } = await files.downloadFile(PDF);

    expect(uri).toMatch(/^file:\/\/\/cache\/.*\/Certificate\.pdf$/);
    expect(download).toHaveBeenCalledWith(
      'https://api.test/file',
      { uri },
      expect.objectContaining({ headers: { Authorization: 'Bearer abc' } }),
    );
  });

  it('sends no request for a path that would change the origin', async () => {
    await expect(files.downloadFile({ ...PDF, path: '.other.test/x' })).rejects.toThrow('path=');
    expect(download).not.toHaveBeenCalled();
  });

  it.each([
    ['response has status 401', 401],
    ['response has status: 404', 404],
    ['Connection reset', null],
  ])('reports "%s" as status %s and leaves no partial file', async (message, status) => {
    failDownload(message);

    await expect(files.downloadFile(PDF)).rejects.toMatchObject({ name: 'DownloadError', status });
    expect(fileContents.size).toBe(0);
  });

  it('fails 15 seconds after the last data arrived', async () => {
    stallDownload();
    const result = files.downloadFile(PDF);
    const { onProgress, signal } = download.mock.lastCall[2];

    jest.advanceTimersByTime(10_000);
    onProgress();
    jest.advanceTimersByTime(14_999);
    expect(signal.aborted).toBe(false);
    jest.advanceTimersByTime(1);

    await expect(result).rejects.toMatchObject({ status: null });
  });
});

describe('cacheImage', () => {
  it('returns a stored version without a network', async () => {
    const uri = await files.cacheImage(PLAN);
    failDownload('offline');

    expect(await files.cacheImage(PLAN)).toBe(uri);
  });

  it('keeps only the newest version, outside the cache directory', async () => {
    await files.cacheImage(PLAN);
    await files.cacheImage({ ...PLAN, version: '2' });

    expect([...fileContents.keys()]).toEqual(['file:///document/images/plan/2']);
  });

  it('keeps the previous version when its replacement fails', async () => {
    const uri = await files.cacheImage(PLAN);
    failDownload('offline');

    await expect(files.cacheImage({ ...PLAN, version: '2' })).rejects.toThrow('path=/file');
    expect([...fileContents.keys()]).toEqual([uri]);
  });
});

describe('pickers', () => {
  it('returns a spreadsheet as a File, which fetch can upload', async () => {
    setPickerResult(getDocumentAsync, 'file:///cache/DocumentPicker/1.csv', 'people.csv');

    const picked = await files.pickSpreadsheet();

    expect(picked).toMatchObject({ fileName: 'people.csv', sizeBytes: 6 });
    expect(picked?.formDataValue).toBeInstanceOf(File);
  });

  it('asks for the options that convert HEIC on both platforms', async () => {
    setPickerResult(launchImageLibraryAsync, 'file:///cache/ImagePicker/1.jpg');

    expect(await files.pickImage()).toMatchObject({ fileName: 'photo.jpg' });
    const options = jest.mocked(launchImageLibraryAsync).mock.lastCall?.[0];
    expect(options?.preferredAssetRepresentationMode).toBe('compatible');
    expect(options?.quality).toBeLessThan(1);
  });

  it('returns null when cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickSpreadsheet()).toBeNull();
  });
});

it('shares a written file with its MIME type', async () => {
  const file = await files.writeFile({ fileName: 'a.json', mimeType: 'text/json', content: '{}' });

  await files.shareFile(file);

  expect(fileContents.get(file.uri)).toBe('{}');
  expect(shareAsync).toHaveBeenCalledWith(file.uri, {
    mimeType: 'text/json',
    dialogTitle: 'a.json',
  });
});

it('clears downloaded, cached and picked files and the image cache', async () => {
  setPickerResult(getDocumentAsync, 'file:///cache/DocumentPicker/1.csv', 'people.csv');
  await Promise.all([files.downloadFile(PDF), files.cacheImage(PLAN), files.pickSpreadsheet()]);

  await files.clearAll();

  expect(fileContents.size).toBe(0);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

it.each([
  ['../Year 7/8: Art?.pdf', '__Year 7_8_ Art_.pdf'],
  ['李小明.pdf', '李小明.pdf'],
  [`${'🎓'.repeat(120)}.pdf`, `${'🎓'.repeat(56)}.pdf`],
  ['', '_'],
])('sanitizes the file name %s', (fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});
