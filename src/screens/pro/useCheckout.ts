import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect } from 'react';
import { prepareSignIn, useAccount } from '../../context/account';
import { UNFINISHED_PURCHASES, useBilling } from '../../context/billing';
import { showError, showToast } from '../../context/toasts';
import { Refusal } from '../../domain/refusal';
import { isUnconfirmed, withRefusals } from '../../services/billing/failures';

type Action = 'purchase' | 'restore';

const CHECKOUT = { mutationKey: ['checkout'] };

/** A button that buys or restores Pro, signing in first if need be. Only one can run at a time. */
export function useCheckout(action: Action): { busy: boolean; disabled: boolean; onPress(): void } {
  const client = useQueryClient();
  const billing = useBilling();
  const { available, online, user, signIn, verifyPurchase } = useAccount();
  useEffect(() => {
    if (available && !user) prepareSignIn();
  }, [available, user]);

  const { mutate } = useMutation({
    ...CHECKOUT,
    networkMode: 'always',
    async mutationFn(chosen: Action) {
      if (!online) throw new Refusal('pro.offline');
      if (!(user ?? (await signIn()))) return;
      // With no store on this device, restoring has the server ask the one that sold Pro.
      const { pro } = await (billing?.[chosen]() ?? withRefusals(verifyPurchase)());
      showToast(t(`pro.outcomes.${chosen}.${pro ? 'pro' : 'none'}`));
    },
    onError(error) {
      showError(error);
      if (isUnconfirmed(error)) void client.invalidateQueries({ queryKey: UNFINISHED_PURCHASES });
    },
  });
  const [running] = useMutationState({
    filters: { ...CHECKOUT, status: 'pending' },
    select: ({ state }) => state.variables,
  });

  return {
    busy: running === action,
    disabled: running !== undefined,
    onPress: () => client.isMutating(CHECKOUT) === 0 && mutate(action),
  };
}
