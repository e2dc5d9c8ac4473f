import type { Cloud } from '../../src/services/account/cloud';
import { firebaseCloud, openFirebase } from '../../src/services/account/firebase';
import { connect } from './connect';
import { FIREBASE_OPTIONS } from './project';

export function emulatedCloud(gateway: string): Cloud {
  return firebaseCloud(connect(openFirebase(FIREBASE_OPTIONS), gateway));
}
