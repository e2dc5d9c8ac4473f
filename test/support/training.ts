import { openWithGame, seed } from './browser';

/** Nine hours from UTC, so that a day read in the wrong zone shows. */
export const TIME_ZONE = 'Asia/Tokyo';
export const DAY_SECONDS = 86_400;

const TUESDAY_MORNING = Date.parse('2027-01-05T08:00+09:00');

/** Stops the page's clock, so many seconds into a Tuesday morning. */
export const setClock = (page, seconds) =>
  page.clock.setFixedTime(TUESDAY_MORNING + seconds * 1000);

export const heading = (page, name) => page.getByRole('heading', { name, exact: true });

/** Opens the app with a game, and returns the ways to add records to it and delete them. */
export async function openTraining(page, path) {
  const { add, gameId } = await openWithGame(page, path);
  return {
    add: (type, fields) => add(type, { gameId, ...fields }),
    remove: (...record) => seed(page, (tx, [type, id]) => tx.remove(type, id), record),
  };
}
