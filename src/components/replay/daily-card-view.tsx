import { useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Skeleton } from "@/components/ui/skeleton";
import { useCardActions, useDailyCard } from "@/hooks/use-daily-card";
import type { DailyCard } from "@/services/replay/daily-cards";
import type { CardReason } from "@/utils/daily-card";

import { LoaderStatus } from "./loader-status";
import { OpenedCard } from "./opened-card";
import { SealedCard } from "./sealed-card";

const TITLES: Record<CardReason, string> = { sameSeason: "This time last year", unseen: "Remember this?" };
/** The two 16 pt margins of the screen. */
const HORIZONTAL_MARGIN = 32;

function getCardHeight(isCompact: boolean): number {
  return isCompact ? 96 : 140;
}

export function DailyCardView({ isIndexComplete, isCompact }: { isIndexComplete: boolean; isCompact: boolean }) {
  const card = useDailyCard(isIndexComplete);
  if (card === undefined) {
    return (
      <View className="items-center justify-center" style={{ height: getCardHeight(isCompact) }}>
        <Skeleton className="absolute inset-0" />
        {!isIndexComplete && (
          <AppText variant="detail" className="text-muted" maxFontSizeMultiplier={1.4}>
            Choosing today’s card…
          </AppText>
        )}
      </View>
    );
  }
  return card && <CardLayers key={`${card.day} ${card.assetId}`} card={card} isCompact={isCompact} />;
}

function CardLayers({ card, isCompact }: { card: DailyCard; isCompact: boolean }) {
  const { loader, openCanvas, unsealCard, hideCard } = useCardActions(card);
  const size = { width: useWindowDimensions().width - HORIZONTAL_MARGIN, height: getCardHeight(isCompact) };
  const title = TITLES[card.reason];
  return (
    <View className="gap-2">
      <Card style={size}>
        <View aria-hidden={!card.isOpened} className={card.isOpened ? "flex-1" : "pointer-events-none flex-1"}>
          <OpenedCard
            card={card}
            title={title}
            height={size.height}
            isCompact={isCompact}
            isBusy={loader.isBusy}
            onPress={openCanvas}
            onHide={hideCard}
          />
        </View>
        {!card.isOpened && (
          <SealedCard day={card.day} title={title} size={size} isCompact={isCompact} onOpen={unsealCard} />
        )}
      </Card>
      <LoaderStatus loader={loader} onRetry={openCanvas} />
    </View>
  );
}
