import i18next from 'i18next';
import en from '../../src/locales/en.json';
import { storeWithGame } from './database';
import { addTables, TABLES } from './moveTables';

/** A store whose game has frame data and mains Kazuya, with the app's strings in English. */
export async function storeWithFrames() {
  await i18next.init({
    lng: 'en',
    resources: { en: { translation: structuredClone(en) } },
    interpolation: { escapeValue: false },
  });
  const made = await storeWithGame({ mainCharacter: 'Kazuya', notation: 'tekken', safeLimit: -9 });
  const cast = await made.store.write((tx) =>
    addTables(tx, { gameId: made.game.id, tables: TABLES }),
  );
  const addReplay = (fields) =>
    made.add('replays', { title: 'Grand finals', source: 'localFile', uri: 'set.mp4', ...fields });
  return { ...made, ...cast, addReplay };
}
