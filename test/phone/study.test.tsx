import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { openSettings } from 'expo-linking';
import { Linking, Platform } from 'react-native';
import { copyingMediaStore } from '../../dev/mediaStore';
import { CardList } from '../../src/components/CardList';
import { closePlayer } from '../../src/context/playerActions';
import { LiveText } from '../../src/screens/shared/LiveText';
import { ReplayFiles } from '../../src/services/replayFiles';
import { launchWithGame, open, tap, type } from '../support/phone';
import { natives } from '../support/videoDoubles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-application', () => ({ applicationId: 'app.hitstop.notebook' }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));
// The real components, with their draws counted.
jest.mock('../../src/components/CardList', () => ({
  CardList: jest.fn(jest.requireActual('../../src/components/CardList').CardList),
}));
jest.mock('../../src/screens/shared/LiveText', () => {
  const { LiveText: Real } = jest.requireActual('../../src/screens/shared/LiveText');
  return { LiveText: jest.fn((props) => <Real {...props} />) };
});

beforeEach(closePlayer);

const YOUTUBE_LINK = 'https://youtu.be/aB3dE6gH9jK';
const CUED = { type: 'status', state: 5, time: 0, duration: 218, rate: 1, rates: [1] };

const post = (view, message) =>
  fireEvent(view, 'message', { nativeEvent: { data: JSON.stringify(message) } });

const picker = () =>
  Platform.OS === 'android' ? jest.spyOn(File, 'pickFileAsync') : getDocumentAsync;

/** Makes the system's picker choose a new file. */
function pickerGives(name) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  picker().mockResolvedValue({ result: file, assets: [{ name, uri: file.uri }] });
  return file;
}

async function openReplay(uri, fields) {
  const app = await launchWithGame();
  const replay = await app.add('replays', {
    gameId: app.gameId,
    title: 'Grand finals',
    source: 'link',
    uri,
    ...fields,
  });
  await open('Replay', { id: replay.id });
  return { ...app, replay };
}

async function openPickedFile(options) {
  const app = await launchWithGame(options);
  const file = pickerGives('finals.mp4');
  await open('Study');
  await tap('Choose a file');
  await tap('Save');
  await tap('finals');
  await screen.findByLabelText('Next frame');
  return { ...app, file };
}

async function deleteForever() {
  await open('Deleted');
  await tap('Delete forever');
  await screen.findByText('Delete forever?');
  await tap('Delete forever');
}

async function playTo(seconds, clock) {
  natives.player.currentTime = seconds;
  await screen.findByText(`Add note at ${clock}`);
}

it('notes a picked file at 1:23, and plays on in the mini player', async () => {
  const { store, file } = await openPickedFile();
  const [{ id }] = await store.list('replays');
  const lasting = { android: file.uri, ios: new File(Paths.document, 'replays', `${id}.mp4`).uri };
  expect(natives.player.source).toBe(lasting[Platform.OS]);

  await tap('Play');
  await playTo(83.6, '1:23');
  await tap('Add note at 1:23');
  expect(natives.player.playing).toBe(false);
  natives.player.currentTime = 100;
  await type('Note', 'Only jabbed');
  await tap('Save');
  await tap('Minimize');
  await open('Matchups');
  await tap('Notes');
  await tap('Go to 1:23');
  expect(natives.player).toMatchObject({ playing: true, currentTime: 83 });
  await tap('Close player');
  expect(await store.list('replays')).toMatchObject([{ status: 'watching', lastPositionSec: 83 }]);
});

it('plays the media store’s copy, asks for a lost one, and frees an erased replay’s', async () => {
  const { store } = await openPickedFile({ services: { mediaStore: copyingMediaStore } });
  expect(natives.player.source).toContain('/document/media/');
  await tap('Back');
  new File(natives.player.source).delete();
  await tap('finals');
  const original = pickerGives('moved.mp4');
  await tap('Find the file again');
  await screen.findByLabelText('Next frame');

  const copy = new File(natives.player.source);
  const files = new ReplayFiles(store, copyingMediaStore);
  await tap('More');
  await tap('Delete');
  await act(() => files.sweep());
  expect(copy.exists).toBe(true);
  await deleteForever();
  await waitFor(() => expect([copy.exists, original.exists]).toEqual([false, true]));
});

it('erases a half-added replay along with its game', async () => {
  const { store, gameId } = await launchWithGame();
  const drafts = () => store.sql(`SELECT key FROM local_values WHERE key LIKE 'draft:%'`);
  await open('Study');
  await type('Video link', YOUTUBE_LINK);
  await tap('Add link');
  await type('Title', 'Money match');
  await tap('Close');
  expect(await drafts()).toHaveLength(2);
  await act(() => store.write((tx) => tx.remove('games', gameId)));
  await deleteForever();
  expect(await drafts()).toEqual([]);
});

it('leaves a finished replay at the start of its set', async () => {
  const { store } = await openReplay(YOUTUBE_LINK, { startSec: 120, lastPositionSec: 200 });
  const view = await screen.findByTestId('WebView');
  post(view, { ...CUED, state: 1, time: 217 });
  post(view, { ...CUED, state: 0, time: 218 });
  expect(await store.list('replays')).toMatchObject([{ status: 'done', lastPositionSec: 120 }]);
});

it('explains refused file access, and links to settings', async () => {
  await launchWithGame();
  picker().mockRejectedValue(new Error('You don’t have permission to view it'));
  await open('Study');
  await tap('Choose a file');
  expect(await screen.findByText(/Allow file access/)).toBeOnTheScreen();
  await tap('Open settings');
  expect(openSettings).toHaveBeenCalled();
});

it('drives YouTube in a WebView that sends the app’s origin', async () => {
  await openReplay(YOUTUBE_LINK);
  const view = await screen.findByTestId('WebView');
  expect(view.props.source).toEqual({
    baseUrl: 'https://app.hitstop.notebook',
    html: expect.stringContaining('"origin":"https://app.hitstop.notebook"'),
  });
  post(view, CUED);
  await tap('Forward 5 seconds');
  expect(natives.injected).toEqual(['command(["seekTo",5,true]); true']);
  expect(screen.queryByLabelText(/^Speed/)).toBeNull();

  const url = 'https://www.youtube.com/watch?v=aB3dE6gH9jK';
  jest.spyOn(Linking, 'openURL').mockResolvedValue();
  expect(view.props.onShouldStartLoadWithRequest({ url, isTopFrame: true })).toBe(false);
  expect(Linking.openURL).toHaveBeenCalledWith(url);
  post(view, { type: 'error', code: 100 });
  expect(await screen.findByText(/removed or is private/)).toBeOnTheScreen();
});

it('does not redraw a list of 1,000 notes as the video plays', async () => {
  const { store, gameId, replay } = await openReplay('https://example.com/final.mp4');
  const notes = Array.from({ length: 1000 }, (_, at) => ({
    gameId,
    replayId: replay.id,
    timeSec: at * 4,
    body: `Moment ${at}`,
  }));
  await act(() => store.write((tx) => tx.createMany('replayNotes', notes)));
  await screen.findByLabelText('Next frame');
  await tap('Play');
  await waitFor(async () =>
    expect(await store.list('replays')).toMatchObject([{ status: 'watching' }]),
  );
  await playTo(1, '0:01');

  CardList.mockClear();
  LiveText.mockClear();
  await playTo(2, '0:02');
  await playTo(3, '0:03');
  await playTo(4, '0:04');
  expect(CardList).not.toHaveBeenCalled();
  expect(LiveText.mock.calls.map(([{ text }]) => text)).toEqual(['Moment 0', 'Moment 1']);
});
