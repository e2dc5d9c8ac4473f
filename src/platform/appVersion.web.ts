import app from '../../app.json';

export { reloadIntoNewVersion as getNewVersion } from './webApp';

export const installedVersion = app.expo.version;
