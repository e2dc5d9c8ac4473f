/** A phone's consent page returns to the running app, so there is no popup to finish. */
export function finishSignInPopup(): boolean {
  return false;
}
