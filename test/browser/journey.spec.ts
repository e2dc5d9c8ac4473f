import { button } from '../support/browser';
import { prepareForRival, startWithFiles } from '../support/journey';
import { TABLES } from '../support/moveTables';
import { test } from '../support/replays';

test.use({ build: 'release' });

const HEADER = 'Command;Hit level;Damage;Start up frame;Block frame;Hit frame;Notes;Character id';
const COLUMNS = ['input', 'hitLevel', 'damage', 'startupText', 'onBlockText', 'onHitText', 'notes'];

function sheet(character, moves) {
  const rows = moves.map((move) => [...COLUMNS.map((column) => move[column]), character].join(';'));
  const buffer = Buffer.from([HEADER, ...rows].join('\n'));
  return { name: `${character}.csv`, mimeType: 'text/csv', buffer };
}

test('a new player goes from imported frames and a replay note to the rival’s brief', async ({
  page,
  videos,
}) => {
  test.slow();
  const story = {
    game: 'Tekken 8',
    main: 'Kazuya',
    opponent: 'Paul',
    input: 'uf+4',
    onBlock: -13,
    answer: 'db+1,2',
  };
  const shared = TABLES.Kazuya.filter((move) => !TABLES.Paul.some((it) => it.input === move.input));
  await startWithFiles(page, story, [
    sheet('kazuya', TABLES.Kazuya),
    sheet('paul', [...TABLES.Paul, ...shared]),
  ]);
  await page.getByRole('button', { name: /^Import \d+ moves/ }).click();
  await button(page, 'Use −9').click();
  await prepareForRival(page, `${videos}/set.webm`, story);
});
