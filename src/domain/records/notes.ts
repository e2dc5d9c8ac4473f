import { declareRecord } from './declare';
import { id, origin, orNull, position, requiredText, tags, text } from './fields';

export const PAGE_LIMIT = 20_000;

export const noteRecords = {
  matchupNotes: declareRecord(
    {
      gameId: id,
      myCharacterId: orNull(id),
      opponentCharacterId: id,
      body: requiredText(5000),
      tags,
      origin,
    },
    { parents: ['opponentCharacterId'], text: ['body', 'tags'] },
  ),
  notebooks: declareRecord(
    { gameId: orNull(id), title: requiredText(80) },
    { text: ['title'], sortBy: 'title' },
  ),
  notebookPages: declareRecord(
    { notebookId: id, order: position, body: text(PAGE_LIMIT) },
    { parents: ['notebookId'], text: ['body'], sortBy: 'order' },
  ),
  techs: declareRecord(
    {
      gameId: id,
      characterId: orNull(id),
      name: requiredText(120),
      inputs: text(1000),
      description: text(5000),
      tags,
      origin,
    },
    { text: ['name', 'inputs', 'description', 'tags'], sortBy: 'name' },
  ),
};
