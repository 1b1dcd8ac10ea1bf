import { screen } from '@testing-library/react-native';

import { MAX_IMPORT_BYTES } from '@/api/imports';
import { AdminImportScreen } from '@/screens/schoolAdmin/AdminImportScreen';
import { ADMIN_USER, buildImportResult } from '@test/factories/schoolAdmin';
import { buildPickedFile } from '@test/fakes/device/fakeFiles';
import { fakeApi } from '@test/support/environment';
import { renderScreen } from '@test/support/renderScreen';
import { pressButton } from '@test/support/userActions';

const PATH = '/users/import';
const FAULTY_RESULT = buildImportResult({
  errorCount: 1,
  errors: [{ rowNumber: 7, message: 'The name is missing.' }],
});

async function chooseFile(file = buildPickedFile()) {
  const { device } = await renderScreen(
    <AdminImportScreen route={{ params: { resource: 'users' } }} />,
    { user: ADMIN_USER },
  );
  device.files.pickSpreadsheet.mockResolvedValue(file);
  await pressButton('Choose a file');
}

test('a file is previewed before it is applied', async () => {
  fakeApi.respond('post', PATH, buildImportResult({ createdCount: 1400, updatedCount: 1 }));
  await chooseFile();

  await pressButton('Import 1,401 people');

  await screen.findByText('1,400 people added. 1 person updated.');
  const dryRunValues = fakeApi.getRequests('post', PATH).map(({ query }) => query.dryRun);
  expect(dryRunValues).toEqual(['true', 'false']);
});

test('errors are listed by row and block the import', async () => {
  fakeApi.respond('post', PATH, FAULTY_RESULT);

  await chooseFile();

  expect(await screen.findByText('Row 7')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

test('errors that appear after the preview are not shown as success', async () => {
  fakeApi.respond('post', PATH, ({ query }) =>
    query.dryRun === 'true' ? buildImportResult({ createdCount: 1 }) : FAULTY_RESULT,
  );
  await chooseFile();

  await pressButton('Import 1 person');

  expect(await screen.findByText('1 row needs fixing')).toBeOnTheScreen();
});

test('a refused file shows the server’s reason', async () => {
  fakeApi.fail('post', PATH, { status: 422, fields: { file: 'Save it as CSV UTF-8.' } });

  await chooseFile();

  expect(await screen.findByText('Save it as CSV UTF-8.')).toBeOnTheScreen();
});

test('an oversized file is refused without an upload', async () => {
  await chooseFile(buildPickedFile({ sizeBytes: MAX_IMPORT_BYTES + 1 }));

  await screen.findByText(/larger than 5 MB/);
  expect(fakeApi.getRequests('post', PATH)).toEqual([]);
});

test('a dropped connection is retried with the same file', async () => {
  fakeApi.disconnect('post', PATH);
  await chooseFile();
  await screen.findByRole('button', { name: 'Try again' });
  fakeApi.respond('post', PATH, buildImportResult({ unchangedCount: 3 }));

  await pressButton('Try again');

  expect(await screen.findByText(/already in Belltower/)).toBeOnTheScreen();
});
