import { Banner } from "@/components/ui/banner";
import { openPremium } from "@/hooks/open-premium";

/** For an album or a shared photo that is read-only after cleanup. */
export function ArchivedBanner({ className }: { className?: string }) {
  return (
    <Banner
      icon="lock"
      color="premium"
      className={className}
      message="Archived. Edit with Premium."
      action={{ label: "Unlock", onPress: () => openPremium("editing") }}
    />
  );
}
