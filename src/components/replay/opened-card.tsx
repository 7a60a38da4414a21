import { View } from "react-native";

import { PhotoTile } from "@/components/albums/photo-tile";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { useSyncValue } from "@/hooks/use-account";
import { useServices } from "@/hooks/use-services";
import { countDraftDoodles } from "@/services/replay/card-drafts";
import type { DailyCard } from "@/services/replay/daily-cards";
import { colors } from "@/utils/colors";
import { formatDay, getLocalDay } from "@/utils/local-dates";

import { LibraryImage } from "./library-image";

interface OpenedCardProps {
  card: DailyCard;
  title: string;
  height: number;
  isCompact: boolean;
  isBusy: boolean;
  onPress: () => void;
  onHide: () => void;
}

/** The daily card's photo as a print on paper, shown once `SealedCard` is gone. */
export function OpenedCard({ card, title, height, isCompact, isBusy, onPress, onHide }: OpenedCardProps) {
  const date = formatDay(getLocalDay(card.takenAt, useServices().getTimezone()), "MMM D, YYYY");
  const context = useSyncValue((sync) => (card.photoId ? sync.findPhoto(card.photoId) : null));
  const draftItems = useSyncValue((sync) =>
    card.photoId && countDraftDoodles(sync, card.photoId) ? sync.getPhotoItems(null, card.photoId) : null,
  );

  function getActionText(): string {
    if (isBusy) {
      return "Opening…";
    }
    if (context?.album) {
      return `Kept in ${context.album.title}`;
    }
    return draftItems ? "Continue doodling" : "Doodle on it";
  }

  return (
    <View className="flex-1 bg-paper">
      <PressableScale
        aria-label={`Today's card: ${title}, ${date}. ${getActionText()}`}
        disabled={isBusy}
        onPress={onPress}
        className="flex-1 flex-row items-center gap-4 pr-9 pl-4"
      >
        <View
          className="-rotate-3 bg-print p-1 pb-2.5"
          style={{ width: height - 34, boxShadow: `0 2px 6px ${colors.paperInk}40` }}
        >
          <View className="aspect-square bg-raised">
            {context ? <PhotoTile photo={context.photo} items={draftItems} /> : <LibraryImage assetId={card.assetId} />}
          </View>
        </View>
        <View className="flex-1 gap-0.5">
          <AppText numberOfLines={1} maxFontSizeMultiplier={1.1} className="text-[13px] text-paper-ink/70">
            {title}
          </AppText>
          <AppText
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            className={
              isCompact ? "font-display text-[19px] text-paper-ink" : "font-display text-heading text-paper-ink"
            }
          >
            {date}
          </AppText>
          <View
            className={
              isCompact
                ? "flex-row items-center"
                : "mt-2 flex-row items-center gap-1.5 self-start rounded-full bg-primary px-3 py-1.5"
            }
          >
            {!isCompact && <Icon name={context?.album ? "check" : "pen"} size={16} color="onPrimary" />}
            <AppText
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              className="shrink text-[15px] font-semibold text-on-primary"
            >
              {getActionText()}
            </AppText>
            {isCompact && <Icon name="chevronRight" size={16} color="onPrimary" />}
          </View>
        </View>
      </PressableScale>
      <PressableScale
        aria-label="Don't show again"
        onPress={onHide}
        className="absolute top-0 right-0 size-11 items-center justify-center opacity-60"
      >
        <Icon name="hide" size={20} color="paperInk" />
      </PressableScale>
    </View>
  );
}
