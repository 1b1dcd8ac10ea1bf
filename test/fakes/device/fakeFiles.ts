import type { FileDescription, FileService, LocalFile, PickedFile } from '@/device';

function describeLocalFile({ fileName, mimeType }: FileDescription): LocalFile {
  return { uri: `file:///cache/${fileName}`, fileName, mimeType };
}

export function buildPickedFile(overrides: Partial<PickedFile> = {}): PickedFile {
  return {
    ...describeLocalFile({ fileName: 'people.csv', mimeType: 'text/csv' }),
    sizeBytes: 15,
    formDataValue: new Blob(['name,email,role']),
    ...overrides,
  };
}

/** Downloads succeed and pickers are cancelled until a test sets another result. */
export function createFakeFiles(): jest.Mocked<FileService> {
  return {
    downloadFile: jest.fn(async (request) => describeLocalFile(request)),
    writeFile: jest.fn(async (request) => describeLocalFile(request)),
    cacheImage: jest.fn(async ({ cacheKey, version }) => `file:///images/${cacheKey}/${version}`),
    shareFile: jest.fn().mockResolvedValue(undefined),
    shareText: jest.fn().mockResolvedValue(undefined),
    pickSpreadsheet: jest.fn().mockResolvedValue(null),
    pickImage: jest.fn().mockResolvedValue(null),
    clearAll: jest.fn().mockResolvedValue(undefined),
  };
}
