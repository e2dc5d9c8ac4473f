import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { openTestStore } from '../support/database';
import { ReplayFiles } from '../../src/services/replayFiles';
import { eraseDevice } from '../../src/services/sync/eraseDevice';
import { tidyUp } from '../../src/services/tidyUp';
import { pickFiles, saveFile } from '../../src/platform/files';

const HOUR = 3_600_000;

jest.mock('expo-document-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('leaves no copy of a picked file behind', async () => {
  const copy = new File(Paths.cache, 'picked.json');
  copy.create();
  copy.write('{}');
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'picked.json', uri: copy.uri }] });
  const [picked] = await pickFiles();
  expect(await picked.bytes()).toHaveLength(2);
  expect(copy.exists).toBe(false);
});

async function exportFile() {
  await saveFile('backup.json', 'application/json', '{}');
  return new File(shareAsync.mock.lastCall[0]);
}

it('keeps an export for a day, since the app that took it may still be reading', async () => {
  const store = await openTestStore();
  const shared = await exportFile();
  const { modificationTime } = shared.info();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(modificationTime + 23 * HOUR);
  await tidyUp(store);
  expect(await shared.text()).toBe('{}');
  clock.mockReturnValue(modificationTime + 25 * HOUR);
  await tidyUp(store);
  clock.mockRestore();
  expect(shared.exists).toBe(false);
});

it('removes exports when the device is erased', async () => {
  const shared = await exportFile();
  await eraseDevice(await openTestStore());
  expect(shared.exists).toBe(false);
});

it('removes exports even if a video cannot be erased', async () => {
  const store = await openTestStore();
  const media = { save: async () => 'copy', remove: () => Promise.reject(new Error('In use')) };
  await new ReplayFiles(store, media).attach('replay', { uri: 'file:///set.mp4' });
  const shared = await exportFile();
  await expect(eraseDevice(store, media)).rejects.toThrow('In use');
  expect(shared.exists).toBe(false);
});
