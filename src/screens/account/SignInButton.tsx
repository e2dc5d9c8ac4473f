export function SignInButton(_props: { onSignedIn?: () => void }): null {
  return null;
}
