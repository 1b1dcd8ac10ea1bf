import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { getErrorMessage } from '@/api/errorMessages';
import { useImageUri, useShareFileMutation } from '@/api/files';
import { Button } from '@/components/buttons/Button';
import { Text } from '@/components/text/Text';
import { DownloadError } from '@/device';
import { getAccessToken } from '@/stores/auth';
import { ACCESS_TOKEN, API_URL, setOnline } from '@test/support/environment';
import { renderScreen } from '@test/support/renderScreen';

const FILE = { path: '/report.pdf', fileName: 'Report.pdf', mimeType: 'application/pdf' };

function ShareButton() {
  const { mutate, error, status } = useShareFileMutation();
  return (
    <>
      <Button label="Download" onPress={() => mutate(FILE)} />
      <Text>{error ? getErrorMessage(error) : status}</Text>
    </>
  );
}

function ImageUri() {
  return <Text>{useImageUri({ path: '/images/1', cacheKey: 'cover', version: '1' })}</Text>;
}

const pressDownload = () => userEvent.press(screen.getByRole('button', { name: 'Download' }));

test('a file is downloaded with the token and then shared', async () => {
  const { device } = await renderScreen(<ShareButton />);

  await pressDownload();

  await screen.findByText('success');
  expect(device.files.downloadFile).toHaveBeenCalledWith({
    ...FILE,
    apiUrl: API_URL,
    accessToken: ACCESS_TOKEN,
  });
  expect(device.files.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'Report.pdf' }),
  );
});

test('a download fails at once offline', async () => {
  await renderScreen(<ShareButton />);
  setOnline(false);

  await pressDownload();

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
});

test('a 401 on a download ends the session', async () => {
  const { device } = await renderScreen(<ShareButton />);
  device.files.downloadFile.mockRejectedValue(new DownloadError(FILE.path, 401));

  await pressDownload();

  await waitFor(() => expect(getAccessToken()).toBeNull());
});

test('a stored image is available offline', async () => {
  setOnline(false);

  await renderScreen(<ImageUri />);

  expect(await screen.findByText('file:///images/cover/1')).toBeOnTheScreen();
});
