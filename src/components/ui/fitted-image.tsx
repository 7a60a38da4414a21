import { Image } from "expo-image";
import { type PropsWithChildren, useState } from "react";
import { View } from "react-native";

import { useElementSize } from "@/hooks/use-element-size";
import { fitSize, type Size } from "@/utils/grid-layout";

import { Skeleton } from "./skeleton";

const CORNER_RADIUS = 10;

interface FittedImageProps extends PropsWithChildren {
  /** Null shows a skeleton of the same shape. */
  uri: string | null;
  /** Without it, the image is a square until it has loaded. */
  size?: Size;
  label: string;
}

/** A whole image, as large as the free space allows. Children are laid over its centre. */
export function FittedImage({ uri, size, label, children }: FittedImageProps) {
  const { size: bounds, onLayout } = useElementSize();
  const [loadedSize, setLoadedSize] = useState<Size>({ width: 1, height: 1 });
  const style = bounds && { ...fitSize(size ?? loadedSize, bounds), borderRadius: CORNER_RADIUS };
  return (
    <View className="flex-1" onLayout={onLayout}>
      <View className="absolute inset-0 items-center justify-center">
        {style &&
          (uri ? (
            <Image
              accessible
              source={uri}
              accessibilityLabel={label}
              cachePolicy="none"
              contentFit="contain"
              onLoad={({ source }) => setLoadedSize(source)}
              style={style}
            />
          ) : (
            <Skeleton className="bg-raised" style={style} />
          ))}
      </View>
      {children && <View className="absolute inset-0 items-center justify-center">{children}</View>}
    </View>
  );
}
