export { PaywallScreen } from './PaywallScreen';
export { TermsScreen } from './TermsScreen';
export { PrivacyScreen } from './PrivacyScreen';
