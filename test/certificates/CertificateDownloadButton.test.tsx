import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CertificateDownloadButton } from '@/components/certificates/CertificateDownloadButton';
import { DownloadError } from '@/device';
import { buildSchool, buildUser } from '@test/factories/users';
import { renderScreen } from '@test/support/renderScreen';

const BUTTON = (
  <CertificateDownloadButton certificateId="certificate-1" eventTitle="Robotics Final" />
);

const pressDownload = () =>
  fireEvent.press(screen.getByRole('button', { name: 'Download certificate: Robotics Final' }));

test('Download saves the PDF under the event’s name and shares it', async () => {
  const { device } = await renderScreen(BUTTON);

  pressDownload();

  await waitFor(() => expect(device.files.shareFile).toHaveBeenCalled());
  expect(device.files.downloadFile).toHaveBeenCalledWith(
    expect.objectContaining({
      path: '/certificates/certificate-1/file',
      fileName: 'Robotics Final certificate.pdf',
    }),
  );
});

test('a failed download shows an error, and the retry shares the file', async () => {
  const { device } = await renderScreen(BUTTON);
  device.files.downloadFile.mockRejectedValueOnce(new DownloadError('/certificates', 500, null));
  pressDownload();
  await screen.findByText('Couldn’t download the certificate');

  fireEvent.press(screen.getByRole('button', { name: /^Try again/ }));

  await waitFor(() => expect(device.files.shareFile).toHaveBeenCalledTimes(1));
});

test('a name that cannot be printed is explained', async () => {
  const { device } = await renderScreen(BUTTON);
  device.files.downloadFile.mockRejectedValueOnce(new DownloadError('/certificates', 409, null));

  pressDownload();

  expect(await screen.findByText(/characters that can’t be printed/)).toBeOnTheScreen();
});

test('the button is hidden when the school turns certificates off', async () => {
  await renderScreen(BUTTON, { user: buildUser({ school: buildSchool({ features: [] }) }) });

  expect(screen.queryByRole('button')).toBeNull();
});
