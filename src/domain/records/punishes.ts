import { declareRecord } from './declare';
import { id, oneOf, orNull } from './fields';

export const punishRecords = {
  /** The player's chosen answer, a move or a tech, to one of the opponent's moves. */
  punishStars: declareRecord(
    {
      gameId: id,
      opponentCharacterId: id,
      myCharacterId: orNull(id),
      moveId: id,
      answerType: oneOf(['move', 'tech']),
      answerId: id,
    },
    { parents: ['moveId', 'answerId'] },
  ),
};
