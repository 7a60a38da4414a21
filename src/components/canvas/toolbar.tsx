import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import type { CanvasTool } from "@/hooks/canvas/use-canvas-editor";
import { openPremium } from "@/hooks/open-premium";
import { useCurrentUser } from "@/hooks/use-account";
import type { LockedFeature } from "@/utils/canvas/doodle-rules";
import { mergeClassNames } from "@/utils/class-names";
import type { IconName } from "@/utils/icons";

export type ToolbarAction = CanvasTool | "text" | "emoji" | "sticker";

const BUTTONS: { action: ToolbarAction; label: string; icon: IconName; feature?: LockedFeature }[] = [
  { action: "pen", label: "Pen", icon: "pen" },
  { action: "select", label: "Select", icon: "move" },
  { action: "text", label: "Text", icon: "text" },
  { action: "emoji", label: "Emoji", icon: "emoji", feature: "emoji" },
  { action: "sticker", label: "Sticker", icon: "sticker", feature: "stickers" },
  { action: "ai", label: "AI", icon: "ai", feature: "ai" },
];

interface ToolbarProps {
  tool: CanvasTool;
  hasAiResult: boolean;
  onAction: (action: ToolbarAction) => void;
}

export function Toolbar({ tool, hasAiResult, onAction }: ToolbarProps) {
  const { isPremium } = useCurrentUser();
  return (
    <View
      role="toolbar"
      aria-label="Tools"
      className="mx-3 mt-1 flex-row rounded-full border border-border bg-card p-1"
    >
      {BUTTONS.map(({ action, label, icon, feature }) => {
        const isActive = action === tool;
        const lockedFeature = isPremium ? undefined : feature;
        const hasBadge = action === "ai" && hasAiResult && !isActive;
        return (
          <PressableScale
            key={action}
            aria-label={lockedFeature ? `${label} (Premium)` : hasBadge ? `${label} (doodle ready)` : label}
            aria-selected={isActive}
            onPress={() => (lockedFeature ? openPremium(lockedFeature) : onAction(action))}
            className={mergeClassNames(
              "h-12 flex-1 items-center justify-center gap-0.5 rounded-full",
              isActive && "bg-border",
            )}
          >
            <View>
              <Icon name={icon} color={isActive ? "primary" : "foreground"} />
              <View className="absolute -top-1 -right-2.5">
                {lockedFeature ? (
                  <Icon name="lock" size={11} color="premium" />
                ) : (
                  hasBadge && <View className="size-2.5 rounded-full bg-primary" />
                )}
              </View>
            </View>
            <AppText
              allowFontScaling={false}
              className={mergeClassNames("text-[11px] font-semibold", isActive && "text-primary")}
            >
              {label}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}
