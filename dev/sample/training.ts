import { dayAgo, momentAgo, type IdOf, type Setting } from './setting';

export async function addFocus({ tx, gameId, character }: Setting, tech: IdOf): Promise<void> {
  const hopkick = 'Launch the blocked hopkick';
  const items = [
    { refType: 'tech', refId: tech(hopkick), refName: hopkick },
    { refType: 'matchup', refId: character('Paul'), refName: 'Paul', text: 'stay out of range 2' },
    { refType: 'text', text: 'Stop pressing after plus frames' },
    { refType: 'text', text: 'Tech roll less often', done: true },
  ] as const;
  await tx.createMany(
    'focusItems',
    items.map((item, order) => ({ ...item, gameId, order })),
  );
}

/** `reps` runs from today backwards. */
const DRILLS = [
  {
    name: 'Electrics, left side',
    description: 'From a standstill, then out of a wavedash.',
    targetReps: 50,
    minutes: 5,
    reps: [35, 50, 42, 0, 55, 30, 50],
  },
  {
    name: 'Throw breaks',
    description: 'Three recorded throws, played at random.',
    targetReps: 30,
    minutes: 3,
    reps: [6, 30, 0, 24, 30, 18, 0],
  },
];

export async function addPlan({ tx, gameId }: Setting): Promise<void> {
  const { id: planId } = await tx.create('plans', { gameId, name: 'Warm-up' });
  for (const [order, { minutes, reps: week, ...drill }] of DRILLS.entries()) {
    const { id: drillId } = await tx.create('drills', { gameId, ...drill });
    await tx.create('planSteps', { gameId, planId, drillId, minutes, order });
    const logs = week.map((reps, days) => ({
      gameId,
      drillId,
      date: dayAgo(days),
      reps,
      successes: Math.round(reps * (0.8 - days * 0.04)),
    }));
    await tx.createMany(
      'drillLogs',
      logs.filter(({ reps }) => reps > 0),
    );
  }
  await tx.create('drills', { gameId, name: 'Wall carry, right side', targetReps: 20 });
}

const CARDS: [question: string, answer: string, known: boolean][] = [
  ['You block uf+4. Your punish?', 'db+1,2', false],
  ['You block qcf+2. Your punish?', 'b+1,2, which reaches through the pushback', true],
  ['Is his df+2 safe?', 'Yes, at −8', true],
  ['Whose turn is it after qcf+1?', 'His, at +4', true],
];

export async function addQuiz({ tx, gameId }: Setting): Promise<void> {
  const { id: quizId } = await tx.create('quizzes', { gameId, title: 'Paul on block' });
  const finishedAt = momentAgo(6);
  for (const [order, [question, answer, correct]] of CARDS.entries()) {
    const card = await tx.create('quizCards', { gameId, quizId, order, question, answer });
    await tx.create('cardReviews', { gameId, cardId: card.id, correct, reviewedAt: finishedAt });
  }
  await tx.createMany('quizRuns', [
    { gameId, quizId, correct: 2, total: CARDS.length, finishedAt: momentAgo(13) },
    { gameId, quizId, correct: 3, total: CARDS.length, finishedAt },
  ]);
}
