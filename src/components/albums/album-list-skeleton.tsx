import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Skeleton } from "@/components/ui/skeleton";

function AlbumCardSkeleton() {
  return (
    <Card>
      <View className="flex-row gap-0.5">
        {Array.from({ length: 3 }, (_, index) => (
          <Skeleton key={index} className="aspect-square flex-1 rounded-none bg-raised" />
        ))}
      </View>
      <View className="gap-2 p-3.5">
        <Skeleton className="h-4 w-36 bg-raised" />
        <Skeleton className="h-3 w-24 bg-raised" />
      </View>
    </Card>
  );
}

export function AlbumListSkeleton() {
  return (
    <View accessible aria-busy aria-label="Loading albums" className="flex-1 gap-3 overflow-hidden px-4 pt-1">
      <View className="flex-row gap-2">
        <Skeleton className="h-9 w-12 rounded-full" />
        <Skeleton className="h-9 w-28 rounded-full" />
        <Skeleton className="h-9 w-26 rounded-full" />
      </View>
      {Array.from({ length: 4 }, (_, index) => (
        <AlbumCardSkeleton key={index} />
      ))}
    </View>
  );
}
