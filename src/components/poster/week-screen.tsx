import { router } from "expo-router";
import { useWindowDimensions } from "react-native";

import { SyncBanner } from "@/components/sync/sync-banner";
import { Button } from "@/components/ui/button";
import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { TabHeader } from "@/components/ui/tab-header";
import { useCurrentTime } from "@/hooks/use-current-time";
import { usePosters } from "@/hooks/use-posters";
import { getErrorMessage } from "@/services/api/error-messages";
import { getWeekDay } from "@/utils/date-range";
import { formatCount } from "@/utils/text";

import { PosterIllustration } from "./poster-illustration";
import { PosterFrame, PosterView } from "./poster-view";

type Posters = ReturnType<typeof usePosters>;

export function WeekScreen({ posterId }: { posterId: string | undefined }) {
  const currentTime = useCurrentTime();
  const posters = usePosters(posterId);
  const { earlierPoster, laterPoster } = posters;
  return (
    <Screen>
      <TabHeader title="This week" subtitle={formatSubtitle(posters, currentTime)}>
        {(earlierPoster ?? laterPoster) && (
          <>
            <IconButton
              icon="chevronLeft"
              label="Earlier week"
              disabled={!earlierPoster}
              onPress={() => router.setParams({ posterId: earlierPoster?.id })}
            />
            <IconButton
              icon="chevronRight"
              label="Later week"
              disabled={!laterPoster}
              onPress={() => router.setParams({ posterId: laterPoster?.id })}
            />
          </>
        )}
      </TabHeader>
      <SyncBanner className="mx-4 mb-3" />
      <WeekContent {...posters} />
    </Screen>
  );
}

function formatSubtitle({ poster, laterPoster, currentWeekPhotoCount }: Posters, currentTime: number): string {
  const isWeekOver = !poster || !getWeekDay(poster.weekStart, 7).isAfter(currentTime);
  if (isWeekOver && !laterPoster && currentWeekPhotoCount > 0) {
    return `${formatCount(currentWeekPhotoCount, "photo")} so far for Sunday`;
  }
  const photoCount = poster?.dayCounts.reduce((sum, dayCount) => sum + dayCount, 0);
  return photoCount ? `${formatCount(photoCount, "photo")}, one poster` : "A new poster every Sunday";
}

function WeekContent({ poster, isLoading, error, retry, currentWeekPhotoCount }: Posters) {
  const { height } = useWindowDimensions();
  if (error) {
    return <ErrorState title="Couldn't load your week" message={getErrorMessage(error)} onRetry={retry} />;
  }
  if (isLoading) {
    return <PosterFrame uri={null} label="Poster" />;
  }
  if (poster) {
    return <PosterView poster={poster} />;
  }
  return (
    <EmptyState
      title="Add photos this week to get a poster on Sunday."
      message={currentWeekPhotoCount > 0 ? "Yours arrives at 7 pm." : undefined}
      illustration={<PosterIllustration height={Math.min(height * 0.26, 230)} />}
    >
      <Button label="Add photos" icon="addPhoto" onPress={() => router.navigate("/")} />
    </EmptyState>
  );
}
