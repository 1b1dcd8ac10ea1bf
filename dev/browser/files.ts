import {
  DownloadError,
  type ApiResource,
  type FileDescription,
  type FileService,
  type LocalFile,
  type PickedFile,
} from '@/device';
import { buildDownloadRequest, DOWNLOAD_IDLE_TIMEOUT_MS } from '@/device/downloadRequest';

import type { DeviceBridge } from './deviceBridge';

const IMAGE_CACHE_NAME = 'belltower-images';

async function downloadBlob(resource: ApiResource): Promise<Blob> {
  const { url, headers } = buildDownloadRequest(resource);
  const rejectDownload = (error: unknown): never => {
    throw new DownloadError(resource.path, null, error);
  };
  const signal = AbortSignal.timeout(DOWNLOAD_IDLE_TIMEOUT_MS);
  const response = await fetch(url, { headers, signal }).catch(rejectDownload);
  if (!response.ok) throw new DownloadError(resource.path, response.status);
  return response.blob().catch(rejectDownload);
}

function createLocalFile(blob: Blob, { fileName, mimeType }: FileDescription): LocalFile {
  return { uri: URL.createObjectURL(blob), fileName, mimeType };
}

function toPickedFile(file: File): PickedFile {
  const localFile = createLocalFile(file, { fileName: file.name, mimeType: file.type });
  return { ...localFile, sizeBytes: file.size, formDataValue: file };
}

function pickFile(accept: string): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = () => resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

const cacheImage: FileService['cacheImage'] = async ({ cacheKey, version, ...resource }) => {
  const cache = await caches.open(IMAGE_CACHE_NAME);
  const cacheUrl = `/${encodeURIComponent(cacheKey)}?version=${encodeURIComponent(version)}`;
  const cachedResponse = await cache.match(cacheUrl);
  if (cachedResponse) return URL.createObjectURL(await cachedResponse.blob());

  const blob = await downloadBlob(resource);
  await cache.delete(cacheUrl, { ignoreSearch: true });
  await cache.put(cacheUrl, new Response(blob));
  return URL.createObjectURL(blob);
};

export function createBrowserFiles(bridge: DeviceBridge): FileService {
  return {
    cacheImage,
    downloadFile: async (request) => createLocalFile(await downloadBlob(request), request),

    async writeFile({ content, ...description }) {
      const part = typeof content === 'string' ? content : new Uint8Array(content);
      return createLocalFile(new Blob([part], { type: description.mimeType }), description);
    },

    async shareFile({ uri, fileName, mimeType }) {
      bridge.sharedFiles.push({ fileName, mimeType });
      Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
    },

    shareText: async (text) => void bridge.sharedTexts.push(text),
    pickSpreadsheet: () => pickFile('.csv,.xlsx'),
    pickImage: () => pickFile('image/jpeg,image/png'),
    clearAll: async () => void (await caches.delete(IMAGE_CACHE_NAME)),
  };
}
