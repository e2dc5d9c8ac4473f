/** Creates a game with one record of every type, and returns them by type. */
export async function createEveryRecord(tx, name = 'Tekken 8') {
  const made = {};
  const add = async (type, fields) => (made[type] = await tx.create(type, fields)).id;
  const date = '2027-01-05';
  const at = Date.UTC(2027, 0, 5);

  const gameId = await add('games', { name, notation: 'tekken', safeLimit: -9 });
  const characterId = await add('characters', { gameId, name: 'Paul' });
  await add('rankEntries', { gameId, date, rankLabel: 'Fujin', points: 151200 });
  const profileId = await add('playerProfiles', { gameId, handle: 'Rival', isRival: true });
  await add('rivalSets', { profileId, date, myScore: 3, theirScore: 1 });
  await add('matchupNotes', {
    gameId,
    opponentCharacterId: characterId,
    body: '対空を意識する',
    tags: ['neutral'],
  });
  const notebookId = await add('notebooks', { gameId, title: 'Lab notes' });
  await add('notebookPages', { notebookId, body: '# Wall game' });
  const techId = await add('techs', { gameId, name: 'Electric', inputs: 'f,n,d,df+2' });
  const replayId = await add('replays', {
    gameId,
    title: 'Grand finals',
    source: 'link',
    uri: 'https://example.com/final.mp4',
  });
  await add('replayNotes', { gameId, replayId, timeSec: 83, body: 'Only jabbed' });
  await add('focusItems', { gameId, refType: 'text', text: 'Block lows' });
  const drillId = await add('drills', { gameId, name: 'Throw breaks', targetReps: 30 });
  await add('drillLogs', { gameId, drillId, date, reps: 6 });
  const planId = await add('plans', { gameId, name: 'Warm-up' });
  await add('planSteps', { gameId, planId, drillId, minutes: 5 });
  const quizId = await add('quizzes', { gameId, title: 'Punishes' });
  const cardId = await add('quizCards', { gameId, quizId, question: 'uf+4?', answer: '-13' });
  await add('quizRuns', { gameId, quizId, correct: 1, total: 1, finishedAt: at });
  await add('cardReviews', { gameId, cardId, correct: true, reviewedAt: at });
  const moveId = await add('moveRows', {
    gameId,
    characterId,
    input: 'uf+4',
    onBlock: -13,
    onBlockText: '-13',
  });
  await add('punishStars', {
    gameId,
    opponentCharacterId: characterId,
    moveId,
    answerType: 'tech',
    answerId: techId,
  });
  return made;
}
