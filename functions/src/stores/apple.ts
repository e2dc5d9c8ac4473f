import {
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type AppStoreServerAPIClient,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { APP_ID, PRO_PRODUCT_ID } from '../contract';
import { ended, InvalidReceipt, type Standing, type Store } from './store';

/** App Review buys in Sandbox. In the library's other environments it skips the signature check. */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

interface AppleSettings {
  rootCertificate: Buffer;
  appAppleId: number;
  /** Whether to ask Apple if a signing certificate was revoked. */
  onlineChecks: boolean;
  api(environment: Environment): AppStoreServerAPIClient;
}

function standingOf(
  status: Status | number | undefined,
  { expiresDate = 0, revocationDate }: JWSTransactionDecodedPayload,
  renewal: JWSRenewalInfoDecodedPayload,
): Standing {
  if (revocationDate !== undefined) return ended(revocationDate);
  const renews = renewal.autoRenewStatus === AutoRenewStatus.ON;
  if (status === Status.ACTIVE) return { expiresAt: expiresDate, renews };
  if (status === Status.BILLING_GRACE_PERIOD) {
    return { expiresAt: renewal.gracePeriodExpiresDate ?? expiresDate, renews };
  }
  return ended(expiresDate);
}

export function appleStore(settings: AppleSettings): Store {
  const { rootCertificate, onlineChecks, appAppleId } = settings;
  const verifierFor = (environment: Environment): SignedDataVerifier =>
    new SignedDataVerifier([rootCertificate], onlineChecks, environment, APP_ID, appAppleId);

  /** Undefined for a sound transaction from another environment. */
  async function decode(
    token: string,
    environment: Environment,
  ): Promise<JWSTransactionDecodedPayload | undefined> {
    try {
      return await verifierFor(environment).verifyAndDecodeTransaction(token);
    } catch (error) {
      if (!(error instanceof VerificationException)) throw error;
      if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) throw error;
      if (error.status === VerificationStatus.INVALID_ENVIRONMENT) return undefined;
      throw new InvalidReceipt(VerificationStatus[error.status]);
    }
  }

  return {
    async identify(token) {
      for (const environment of ENVIRONMENTS) {
        const transaction = await decode(token, environment);
        if (!transaction) continue;
        if (transaction.productId !== PRO_PRODUCT_ID) throw new InvalidReceipt('Another product');
        return `${environment}:${transaction.originalTransactionId}`;
      }
      throw new InvalidReceipt('Neither Production nor Sandbox');
    },

    // A receipt cannot show a later refund or renewal, so Apple is always asked.
    async lookUp(reference) {
      const [name, id] = reference.split(':');
      const environment = ENVIRONMENTS.find((known) => known === name);
      if (!environment || !id) throw new InvalidReceipt('Not an App Store reference');

      const { data = [] } = await settings.api(environment).getAllSubscriptionStatuses(id);
      const latest = data
        .flatMap((group) => group.lastTransactions ?? [])
        .find((item) => item.originalTransactionId === id);
      if (!latest?.signedTransactionInfo || !latest.signedRenewalInfo) {
        throw new Error('The App Store did not list the subscription');
      }
      const verifier = verifierFor(environment);
      const transaction = await verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo);
      const renewal = await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo);
      if (transaction.productId !== PRO_PRODUCT_ID) throw new InvalidReceipt('Another product');
      return {
        ...standingOf(latest.status, transaction, renewal),
        boughtFor: transaction.appAccountToken,
      };
    },
  };
}
