import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import type { BillingStatus } from "@/services/api/generated";
import { getBillingStatusQueryKey } from "@/services/api/generated/@tanstack/react-query.gen";

import { useAccount } from "./use-account";
import { useServices } from "./use-services";

export function useBilling() {
  const account = useAccount();
  const billing = useServices().createBilling(account.api);
  const queryClient = useQueryClient();
  const queryKey = getBillingStatusQueryKey({ client: account.api });

  async function storeStatus(status: BillingStatus): Promise<void> {
    queryClient.setQueryData(queryKey, status);
    await account.refreshUser();
  }

  return {
    status: useQuery({ queryKey, queryFn: () => billing.getStatus(), staleTime: 0 }).data,
    purchase: useMutation({ mutationFn: () => billing.purchase("monthly"), onSuccess: storeStatus }),
    restore: useMutation({ mutationFn: () => billing.restore(), onSuccess: storeStatus }),
  };
}
