import { usePreventRemove } from "expo-router";
import { useState } from "react";
import { KeyboardAvoidingView, Pressable, Text, TextInput, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FONT_FAMILIES } from "@/components/ui/font-families";
import { NavigationBar } from "@/components/ui/navigation-bar";
import { useBottomPadding } from "@/components/ui/screen";
import type { TextDraft } from "@/hooks/canvas/use-text-draft";
import { useServices } from "@/hooks/use-services";
import { TEXT_FONT_SIZES, TEXT_LINE_HEIGHT, TEXT_WRAP_WIDTH } from "@/rendering/doodles/create-artwork";
import { countRemainingCharacters } from "@/utils/canvas/doodle-rules";
import { colors } from "@/utils/colors";
import type { DoodleDataOf } from "@/utils/doodle-geometry";
import { getContrastingInk } from "@/utils/pen";

import { TextStyleControls } from "./text-style-controls";

type TextData = DoodleDataOf<"text">;

interface TextEditorProps {
  draft: TextDraft;
  onChange: (data: TextData) => void;
  /** `data` is null when the text is blank. */
  onSave: (data: TextData | null) => void;
  onClose: () => void;
}

const PLACEHOLDER = "Say something";
const COUNTER_THRESHOLD = 40;
const LONG_TEXT_LENGTH = 48;
const LONG_TEXT_SCALE = 0.65;

/** Closing the editor saves the text or asks before discarding it. Text over the limit is never truncated. */
export function TextEditor({ draft: { initialData, changedData }, onChange, onSave, onClose }: TextEditorProps) {
  const { feedback } = useServices();
  const { top } = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const [data, setData] = useState(changedData ?? initialData);
  const text = data.text.replaceAll("\0", "").trim();
  const remainingCount = countRemainingCharacters(text);
  const isTooLong = remainingCount < 0;

  function changeData(changes: Partial<TextData>): void {
    const nextData = { ...data, ...changes };
    setData(nextData);
    onChange(nextData);
  }

  async function discardText(): Promise<void> {
    const confirmation = {
      title: "Discard this text?",
      message: "What you typed will be lost.",
      confirmLabel: "Discard",
      isDestructive: true,
    };
    if (text === initialData.text || (await feedback.askConfirmation(confirmation))) {
      onClose();
    }
  }

  function saveText(): void {
    if (isTooLong) {
      void discardText();
      return;
    }
    if (data !== initialData) {
      onSave(text === "" ? null : { ...data, text });
    }
    onClose();
  }

  usePreventRemove(true, saveText);

  const scale = data.text.length > LONG_TEXT_LENGTH ? LONG_TEXT_SCALE : 1;
  const textColor = data.hasBackground ? getContrastingInk(data.color) : data.color;
  const fontStyle = {
    fontFamily: FONT_FAMILIES[data.font],
    fontSize: TEXT_FONT_SIZES[data.font] * scale,
    lineHeight: TEXT_LINE_HEIGHT * scale * 1.15,
    textAlign: "center",
  } as const;
  // Dark ink would vanish on the dimmed photo.
  const plainBackground =
    getContrastingInk(data.color) === colors.foreground ? `${colors.foreground}80` : "transparent";

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomPadding + 4}
      role="dialog"
      aria-label="Text"
      aria-modal
      className="absolute inset-0 bg-black/75"
    >
      <View className="flex-1" style={{ paddingTop: top, paddingBottom: bottomPadding }}>
        <NavigationBar
          dismissIcon="close"
          onDismiss={() => void discardText()}
          center={
            remainingCount <= COUNTER_THRESHOLD && (
              <AppText
                variant="caption"
                role={isTooLong ? "alert" : undefined}
                maxFontSizeMultiplier={1.2}
                className={isTooLong ? "font-semibold text-destructive" : "text-secondary"}
              >
                {isTooLong ? `${-remainingCount} too many` : `${remainingCount} left`}
              </AppText>
            )
          }
          actions={<Button label="Done" isCompact disabled={isTooLong} onPress={saveText} />}
        />
        <View className="flex-1 items-center justify-center px-2">
          <Pressable aria-hidden accessible={false} focusable={false} className="absolute inset-0" onPress={saveText} />
          <View className="max-h-full w-full items-center overflow-hidden" style={{ maxWidth: TEXT_WRAP_WIDTH + 28 }}>
            {/* An invisible copy gives the background the size of the text. */}
            <View
              aria-hidden
              className="rounded-[14px] px-3.5 py-1"
              style={{ backgroundColor: data.hasBackground ? data.color : plainBackground }}
            >
              <Text
                allowFontScaling={false}
                className="opacity-0"
                style={fontStyle}
              >{`${data.text || PLACEHOLDER}\u200B`}</Text>
            </View>
            <TextInput
              autoFocus
              multiline
              aria-label="Text"
              allowFontScaling={false}
              keyboardAppearance="dark"
              placeholder={PLACEHOLDER}
              placeholderTextColor={`${textColor}80`}
              selectionColor={colors.primary}
              textAlignVertical="top"
              value={data.text}
              onChangeText={(nextText) => changeData({ text: nextText })}
              className="absolute inset-0 px-3.5 py-1"
              style={[fontStyle, { color: textColor }]}
            />
          </View>
        </View>
        <TextStyleControls data={data} onChange={changeData} />
      </View>
    </KeyboardAvoidingView>
  );
}
