import app from '../../app.json';
import type { AppVersions } from '../../functions/src/contract';

export const PUBLISHED_VERSIONS: AppVersions = { minimum: '0.10.0', latest: app.expo.version };
