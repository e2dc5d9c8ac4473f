import core from './parts/core.json';
import frames from './parts/frames.json';
import account from './parts/account.json';
import pro from './parts/pro.json';
import study from './parts/study.json';
import notes from './parts/notes.json';
import training from './parts/training.json';
import players from './parts/players.json';
import connect from './parts/connect.json';
import data from './parts/data.json';

export default {
  ...core,
  ...frames,
  ...account,
  ...pro,
  ...study,
  ...notes,
  ...training,
  ...players,
  ...connect,
  ...data,
};
