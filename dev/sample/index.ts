import type { Transaction } from '../../src/services/database/transaction';
import { addMoves, addPunishes } from './frames';
import { addStreetFighterNotes, addTekkenNotes } from './notes';
import { addPlayers, addRanks } from './players';
import { setUpGame } from './setting';
import { addReplays } from './study';
import { addFocus, addPlan, addQuiz } from './training';

/** The records that a test or a screenshot is likely to open. */
export type SampleIds = Record<'gameId' | 'kazuyaId' | 'paulId' | 'rivalId' | 'replayId', string>;

const LOADED = 'sample';

async function addTekken(tx: Transaction, videoUrl?: string): Promise<SampleIds> {
  const tekken = await setUpGame(
    tx,
    { name: 'Tekken 8', mainCharacter: 'Kazuya', notation: 'tekken', safeLimit: -9 },
    ['Paul', 'King', 'Jin', 'Dragunov', 'Xiaoyu', 'Reina', 'Bryan', 'Law'],
  );
  await addPunishes(tekken);
  await addRanks(tekken, 'Reina');
  await addRanks(tekken, 'Kazuya');
  const profile = await addPlayers(tekken);
  const origin = await addReplays(tekken, profile, videoUrl);
  await addFocus(tekken, await addTekkenNotes(tekken, origin));
  await addPlan(tekken);
  await addQuiz(tekken);
  return {
    gameId: tekken.gameId,
    kazuyaId: tekken.character('Kazuya'),
    paulId: tekken.character('Paul'),
    rivalId: profile('Deathfist99'),
    replayId: origin.replayId,
  };
}

async function addStreetFighter(tx: Transaction): Promise<void> {
  const streetFighter = await setUpGame(
    tx,
    { name: 'Street Fighter 6', mainCharacter: 'Ryu', notation: 'numpad' },
    ['Ken', 'Cammy', 'Guile', 'Juri'],
  );
  await addMoves(streetFighter, 'Ryu');
  await addMoves(streetFighter, 'Ken');
  await addRanks(streetFighter, 'Ryu');
  await addStreetFighterNotes(streetFighter);
}

/**
 * Adds a made-up workspace with every record type, unless it is there already.
 * Without `videoUrl`, its replays are files that this device does not have.
 */
export async function addSample(tx: Transaction, videoUrl?: string): Promise<SampleIds> {
  const loaded = await tx.local<SampleIds>(LOADED);
  if (loaded && (await tx.get('games', loaded.gameId))) return loaded;
  const ids = await addTekken(tx, videoUrl);
  await addStreetFighter(tx);
  await tx.setLocal(LOADED, ids);
  return ids;
}
