import { Children, Fragment, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";

import { mergeClassNames } from "@/utils/class-names";
import type { ColorToken } from "@/utils/colors";
import type { IconName } from "@/utils/icons";

import { AppText } from "./app-text";
import { Card } from "./card";
import { Icon, TintedIcon } from "./icon";
import { PressableScale } from "./pressable-scale";

/** Rows on one card. Inside a sheet, which has the card colour itself, pass `isRaised`. */
export function ListGroup({ title, isRaised, children }: PropsWithChildren<{ title?: string; isRaised?: boolean }>) {
  return (
    <View className="gap-2">
      {title && (
        <AppText variant="overline" role="heading" className="px-1">
          {title}
        </AppText>
      )}
      <Card className={mergeClassNames(isRaised && "bg-raised")}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <View className="h-px bg-border" />}
            {child}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

function RadioMark({ isChecked }: { isChecked: boolean }) {
  return (
    <View
      className={mergeClassNames(
        "size-6 items-center justify-center rounded-full",
        isChecked ? "bg-primary" : "border-[1.5px] border-muted",
      )}
    >
      {isChecked && <Icon name="check" size={16} color="onPrimary" />}
    </View>
  );
}

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorToken;
  /** Replaces `icon`. */
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Makes the row a radio button. */
  isChecked?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  leading,
  trailing,
  hasChevron,
  isChecked,
  isDestructive,
  disabled,
  onPress,
}: ListRowProps) {
  const leadingContent =
    leading ?? (icon && <TintedIcon name={icon} color={isDestructive ? "destructive" : iconColor} />);
  const content = (
    <View className="min-h-14 flex-row items-center gap-3 px-3.5 py-2">
      {/* A disabled row's subtitle gives the reason, so it keeps its contrast. */}
      {leadingContent && <View className={mergeClassNames(disabled && "opacity-50")}>{leadingContent}</View>}
      <View className="flex-1 gap-0.5">
        <AppText
          numberOfLines={2}
          className={mergeClassNames(isDestructive && "text-destructive", disabled && "text-muted")}
        >
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" className="text-muted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {isChecked !== undefined && <RadioMark isChecked={isChecked} />}
      {hasChevron && <Icon name="chevronRight" size={18} color="muted" />}
    </View>
  );
  return onPress ? (
    <PressableScale
      role={isChecked === undefined ? "button" : "radio"}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={onPress}
    >
      {content}
    </PressableScale>
  ) : (
    content
  );
}
