import premiumArtwork from "@assets/images/premium.png";
import dayjs from "dayjs";
import { Image } from "expo-image";
import { useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { TintedIcon } from "@/components/ui/icon";
import { Sheet } from "@/components/ui/sheet";
import { navigateBack } from "@/hooks/navigate-back";
import type { PremiumFeature } from "@/hooks/open-premium";
import { useCurrentUser } from "@/hooks/use-account";
import { useBilling } from "@/hooks/use-billing";
import type { BillingStatus } from "@/services/api/generated";
import { formatCount } from "@/utils/text";

import { PurchaseActions } from "./purchase-actions";

const FEATURE_HEADLINES = new Map<string, string>([
  ["stickers", "Stickers come with Premium"],
  ["emoji", "Emoji come with Premium"],
  ["colors", "Every colour comes with Premium"],
  ["ai", "AI doodles come with Premium"],
  ["export", "Full size comes with Premium"],
  ["editing", "Premium keeps albums editable"],
] satisfies [PremiumFeature, string][]);

const BENEFITS = [
  { icon: "sticker", color: "primary", text: "Every colour, emoji and sticker" },
  { icon: "ai", color: "premium", text: "10 AI doodles a month" },
  { icon: "photo", color: "info", text: "Full-size photos, 4096\u00A0px exports" },
  { icon: "infinity", color: "success", text: "Old albums stay editable" },
] as const;

const MIN_HEIGHT_FOR_ARTWORK = 640;

function formatDay(time: string): string {
  return dayjs(time).format("MMMM D");
}

function describeAiUses(status: BillingStatus | undefined): string {
  if (!status) {
    return "Every tool is yours.";
  }
  const usesText = `${formatCount(status.aiUsesLeft, "AI doodle")} left this month`;
  return status.aiUsesResetAt ? `${usesText}, until ${formatDay(status.aiUsesResetAt)}.` : `${usesText}.`;
}

/** `feature` is the locked feature that the user tapped. */
export function PremiumSheet({ feature }: { feature?: string }) {
  const { isPremium, premiumUntil } = useCurrentUser();
  const { status } = useBilling();
  const hasRoomForArtwork = useWindowDimensions().height >= MIN_HEIGHT_FOR_ARTWORK;
  const offerText = premiumUntil
    ? `Your plan ended on ${formatDay(premiumUntil)}.`
    : "The whole pencil case, month by month.";

  return (
    <Sheet footer={isPremium ? <Button label="Done" onPress={navigateBack} /> : <PurchaseActions />}>
      {hasRoomForArtwork && (
        <Image source={premiumArtwork} style={{ width: "100%", aspectRatio: 2, borderRadius: 16 }} />
      )}
      <View className="gap-1">
        <AppText variant="heading">
          {isPremium ? "You have Premium" : (FEATURE_HEADLINES.get(feature ?? "") ?? "Gridoodle Premium")}
        </AppText>
        <AppText variant="detail" className="text-muted">
          {isPremium ? describeAiUses(status) : offerText}
        </AppText>
      </View>
      <View className="gap-3 pb-2">
        {BENEFITS.map(({ icon, color, text }) => (
          <View key={text} className="flex-row items-center gap-3">
            <TintedIcon name={icon} color={color} />
            <AppText className="flex-1">{text}</AppText>
          </View>
        ))}
      </View>
    </Sheet>
  );
}
