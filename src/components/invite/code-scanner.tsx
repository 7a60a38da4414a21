import { useState } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { ErrorState } from "@/components/ui/empty-state";
import { PermissionDeniedState } from "@/components/ui/permission-denied-state";
import { useCameraPermission } from "@/hooks/use-camera-permission";
import { useServices } from "@/hooks/use-services";
import { colors } from "@/utils/colors";

const CORNER_MARKS = "M2 22V12Q2 2 12 2H22M78 2H88Q98 2 98 12V22M98 78V88Q98 98 88 98H78M22 98H12Q2 98 2 88V78";

export function CodeScanner({ onCodeScanned }: { onCodeScanned: (text: string) => void }) {
  const { Viewfinder } = useServices().camera;
  const permission = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  return (
    <Card className="flex-1 rounded-3xl">
      {permission === "denied" && (
        <PermissionDeniedState
          icon="cameraOff"
          title="Camera access is off"
          message="Turn it on to scan, or type the code below."
        />
      )}
      {hasCameraFailed && (
        <ErrorState
          title="The camera didn't respond"
          message="You can enter the code below."
          onRetry={() => setHasCameraFailed(false)}
        />
      )}
      {permission === "granted" && !hasCameraFailed && (
        <>
          <Viewfinder
            facing="back"
            flash="off"
            onCodeScanned={onCodeScanned}
            onError={() => setHasCameraFailed(true)}
          />
          <View className="flex-1 items-center justify-center gap-4 bg-black/25 p-4">
            <View className="h-56 w-56 shrink">
              <Svg width="100%" height="100%" viewBox="0 0 100 100">
                <Path d={CORNER_MARKS} fill="none" stroke={colors.foreground} strokeWidth={2.2} strokeLinecap="round" />
              </Svg>
            </View>
            <View className="rounded-full bg-black/70 px-4 py-2">
              <AppText variant="detail" maxFontSizeMultiplier={1.2} className="text-center font-semibold">
                Point at a friend's code
              </AppText>
            </View>
          </View>
        </>
      )}
    </Card>
  );
}
