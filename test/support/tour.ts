import { ROUTES } from '../../src/screens/routes';
import { button, dialog, expect, pick, seed, shown, tab } from './browser';

const table = (...lines) => ({
  name: 'Paul.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(['input,startup,onBlock,onHit', ...lines].join('\n')),
});

/** Opens a screen as the browser's Back and Forward do, without loading the app again. */
export function moveTo(page, name, params = {}) {
  const query = new URLSearchParams(params);
  const path = ROUTES[name].path.replace(/\/:(\w+)\??/g, (_, key) => {
    query.delete(key);
    return params[key] ? `/${params[key]}` : '';
  });
  return page.evaluate((address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/${path}?${query}`);
}

/** Waits for the fonts, and until the page is the same for a few frames on end. */
export const settle = (page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    for (let same = 0, last = ''; same < 2;) {
      await new Promise(requestAnimationFrame);
      same = document.body.innerText === last ? same + 1 : 0;
      last = document.body.innerText;
    }
  });

const findRecords = (page) =>
  seed(page, async (tx) => {
    const find = async (type, where) => (await tx.list(type, { where }))[0].id;
    const notebook = await find('notebooks', { title: 'Kazuya lab' });
    return {
      notebook,
      notebookPage: await find('notebookPages', { notebookId: notebook, order: 0 }),
      tech: await find('techs', { name: 'Launch the blocked hopkick' }),
      move: await find('moveRows', { input: 'uf+4' }),
      drill: await find('drills', { name: 'Throw breaks' }),
      plan: await find('plans', { name: 'Warm-up' }),
      quiz: await find('quizzes', { title: 'Paul on block' }),
    };
  });

/** Each stop: a route, its parameters, text that shows it has loaded, and buttons that open sheets. */
const stops = (s, { paulId, rivalId, replayId, ...id }) => [
  ['Home', {}, 'Warm-up'],
  ['Search', { q: 'uf+4' }, 'only jabbed'],
  ['Brief', {}, 'GiantSwing'],
  ['Brief', { profileId: rivalId }, 'Stop jabbing it', s.brief.logThisSet],
  ['Matchups', {}, 'Dragunov', s.roster.add],
  ['Matchups', { id: paulId }, 'Stop jabbing it', s.matchups.addNote, s.common.more],
  ['Notebooks', {}, 'Tournament day', s.notebooks.add],
  ['Notebooks', { id: id.notebook }, 'Wall game'],
  ['Notebooks', { id: id.notebook, pageId: id.notebookPage }, 'Oki after the floor break'],
  ['Tech', {}, 'Low punish', s.tech.add],
  ['Tech', { id: id.tech }, s.tech.makeDrill],
  ['Study', {}, 'Grand finals'],
  ['Frames', {}, 'Dragunov'],
  ['Frames', { id: paulId }, 'Big punch', s.frames.addMove],
  ['FrameImport', {}, s.frameImport.choose],
  ['Move', { id: id.move }, 'Heat engager'],
  ['Focus', {}, 'Tech roll less often', s.focus.fill],
  ['Training', { part: 'drills' }, 'Wall carry, right side', s.drills.add],
  ['Training', { part: 'drills', id: id.drill }, s.drills.chartTitle, s.drills.logReps],
  ['Training', { part: 'plans' }, 'Warm-up', s.plans.add],
  ['Training', { part: 'plans', id: id.plan }, 'Throw breaks', s.plans.addStep],
  ['Training', { part: 'quizzes' }, 'Paul on block'],
  ['Training', { part: 'quizzes', id: id.quiz }, s.quizzes.pastRuns, s.quizzes.addCard],
  ['Review', {}, s.quizzes.reveal],
  ['Progress', {}, 'Blue ranks at last.'],
  ['Players', {}, 'JustFrame', s.players.add],
  ['Players', { id: rivalId }, s.rivalry.history],
  ['Games', {}, 'Ryu', s.games.add],
  ['Settings', {}, s.about.title],
  ['Deleted', {}, 'Backdash', s.deleted.erase],
  ['Paywall', {}, s.pro.free],
  ['Terms', {}, s.legal.terms.warranty.title],
  ['Privacy', {}, s.legal.privacy.connections.title],
  ['QuizRun', { id: id.quiz }, s.quizzes.reveal],
  ['PlanRun', { id: id.plan }, s.planRun.ready],
  ['Replay', { id: replayId }, 'Dropped the wall carry', s.common.more],
];

/**
 * Walks from onboarding through every screen and main sheet of the sample workspace, in the
 * language of the strings `s`, and calls `inspect(name)` on each. Returns the routes it opened.
 */
export async function tour(page, s, inspect) {
  const press = (label) =>
    button(page, label)
      .or(page.getByRole('button').filter({ has: shown(page, label) }))
      .last()
      .click();
  const look = async (name, text) => {
    await page.getByText(text).filter({ visible: true }).first().waitFor();
    await settle(page);
    await inspect(name);
  };
  const lookAtSheet = async (name) => {
    await dialog(page).waitFor();
    await settle(page);
    await inspect(name);
    await page.keyboard.press('Escape');
    await expect(dialog(page)).toBeHidden();
  };

  await page.goto('/');
  await page.waitForFunction('globalThis.hitstop');
  await page.evaluate('hitstop.hideDevMenu()');
  await look('Welcome', s.onboarding.welcome);
  await press(s.common.continue);
  await look('First game', s.onboarding.gameTitle);
  await press(s.common.skip);
  await look('Sign-in', s.onboarding.signInTitle);
  const ids = { ...(await page.evaluate('hitstop.loadSample()')), ...(await findRecords(page)) };
  await seed(
    page,
    async (tx, gameId) =>
      tx.remove(
        'drills',
        (await tx.create('drills', { gameId, name: 'Backdash', targetReps: 9 })).id,
      ),
    ids.gameId,
  );
  await press(s.onboarding.skipSignIn);
  await page.getByRole('navigation').waitFor();

  for (const [name, params, text, ...sheets] of stops(s, ids)) {
    await moveTo(page, name, params);
    await look(`${name} (${text})`, text);
    for (const label of sheets) {
      await press(label);
      await lookAtSheet(`${name} > ${label}`);
    }
  }

  await page.getByRole('button', { name: s.replay.addNoteAt.replace('{{time}}', '1:23') }).click();
  await look('Replay note', s.common.save);
  await press(s.common.cancel);
  await press(s.video.minimize);
  await look('Mini player', 'Grand finals');
  await press(s.video.close);

  await moveTo(page, 'Matchups', { id: ids.paulId });
  await tab(page, s.matchups.parts.punishes).click();
  await look('Punish sheet', 'ws1,2');
  await page.keyboard.press('?');
  await lookAtSheet('Shortcuts');

  await moveTo(page, 'FrameImport', { characterId: ids.paulId });
  await pick(page, s.frameImport.choose, table('uf+4,15,-9,33', 'df+2,15,-12,31', 'b+3,14,-6,4'));
  await look('Import preview', s.frameImport.startOver);
  await press(s.frameImport.confirm_other.replace('{{count, number}}', '3'));
  await look('Patch day', s.patchDay.apply);

  await moveTo(page, 'QuizRun', { id: ids.quiz });
  await press(s.quizzes.reveal);
  await look('Quiz answer', s.quizzes.wrong);

  await moveTo(page, 'PlanRun', { id: ids.plan });
  await press(s.training.startNamed.replace('{{name}}', 'Warm-up'));
  await look('Running plan', 'Electrics, left side');
  await press(s.planRun.finish);
  await look('Plan summary', s.planRun.leave);

  return new Set(stops(s, ids).map(([name]) => name));
}
