import { router } from "expo-router";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Avatar } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { useCurrentUser } from "@/hooks/use-account";
import { useBilling } from "@/hooks/use-billing";
import { formatCount } from "@/utils/text";

export function ProfileCard() {
  const user = useCurrentUser();
  const { status } = useBilling();
  const premiumText = status ? `Premium · ${formatCount(status.aiUsesLeft, "AI doodle")} left` : "Premium";

  return (
    <PressableScale
      accessibilityHint="Opens your plan"
      onPress={() => router.push("/premium")}
      className="flex-row items-center gap-3 rounded-2xl bg-card p-4"
    >
      <Avatar person={{ ...user, colorIndex: 0 }} size={48} />
      <View className="flex-1 gap-0.5">
        <AppText variant="label" numberOfLines={1}>
          {user.displayName}
        </AppText>
        {user.email && (
          <AppText variant="caption" numberOfLines={1} className="text-muted">
            {user.email}
          </AppText>
        )}
        <AppText variant="caption" className="font-semibold text-premium">
          {user.isPremium ? premiumText : "Free plan · See Premium"}
        </AppText>
      </View>
      <Icon name="chevronRight" size={18} color="muted" />
    </PressableScale>
  );
}
