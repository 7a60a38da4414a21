import { useRef, useState } from "react";
import { KeyboardAvoidingView, View } from "react-native";

import { Button } from "@/components/ui/button";
import { NavigationBar } from "@/components/ui/navigation-bar";
import { Screen } from "@/components/ui/screen";
import { TextField } from "@/components/ui/text-field";
import { useAction } from "@/hooks/use-action";
import { useJoin } from "@/hooks/use-join";
import { useServices } from "@/hooks/use-services";
import { getErrorMessage } from "@/services/api/error-messages";

import { CodeScanner } from "./code-scanner";

export function JoinScreen() {
  const { sharing } = useServices();
  const joinRequest = useJoin();
  const [text, setText] = useState("");
  const lastScannedText = useRef<string | null>(null);
  const pasteText = useAction(async () => setText(await sharing.readClipboard()));

  function handleCodeScanned(scannedText: string) {
    // The scanner reports a code on every frame, and each refused code counts towards the server's hourly limit.
    if (scannedText !== lastScannedText.current && !joinRequest.isPending) {
      lastScannedText.current = scannedText;
      setText(scannedText);
      joinRequest.mutate(scannedText);
    }
  }

  function handleSubmit() {
    if (text.trim()) {
      joinRequest.mutate(text);
    }
  }

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <NavigationBar dismissIcon="close" title="Join an album" />
        <View className="flex-1 gap-3 px-4 pb-2">
          <CodeScanner onCodeScanned={handleCodeScanned} />
          <TextField
            label="Code or link"
            placeholder="K7M2 QX9D"
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="join"
            value={text}
            onChangeText={setText}
            onSubmitEditing={handleSubmit}
            error={joinRequest.isError && joinRequest.variables === text ? getErrorMessage(joinRequest.error) : null}
            accessory={<Button label="Paste" variant="link" isCompact onPress={() => pasteText.mutate()} />}
          />
          <Button label="Join" disabled={!text.trim()} isLoading={joinRequest.isPending} onPress={handleSubmit} />
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
}
