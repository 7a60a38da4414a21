import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { useBilling } from "@/hooks/use-billing";
import { getErrorMessage } from "@/services/api/error-messages";

export function PurchaseActions() {
  const { purchase, restore } = useBilling();
  const latestAttempt = purchase.submittedAt > restore.submittedAt ? purchase : restore;
  const isPending = purchase.isPending || restore.isPending;

  return (
    <>
      {latestAttempt.isError && (
        <Banner icon="error" color="destructive" className="mb-2" message={getErrorMessage(latestAttempt.error)} />
      )}
      {latestAttempt.data?.tier === "free" && (
        <Banner icon="error" color="warning" className="mb-2" message="This account has no active plan." />
      )}
      <Button label="Get Premium" isLoading={purchase.isPending} onPress={() => !isPending && purchase.mutate()} />
      <Button
        label="Restore purchase"
        variant="quiet"
        isCompact
        isLoading={restore.isPending}
        onPress={() => !isPending && restore.mutate()}
      />
    </>
  );
}
