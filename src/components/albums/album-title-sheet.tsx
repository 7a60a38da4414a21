import { useState } from "react";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import { useAction } from "@/hooks/use-action";
import { getTitleError, MAX_TITLE_LENGTH, normalizeTitle } from "@/utils/album-text";
import { splitCharacters } from "@/utils/text";

interface AlbumTitleSheetProps {
  heading: string;
  submitLabel: string;
  initialTitle?: string;
  onSubmit: (title: string) => Promise<void>;
}

export function AlbumTitleSheet({ heading, submitLabel, initialTitle = "", onSubmit }: AlbumTitleSheetProps) {
  const [title, setTitle] = useState(initialTitle);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const submitTitle = useAction(onSubmit);
  const characterCount = splitCharacters(normalizeTitle(title)).length;
  const error = getTitleError(title);

  function handleSubmit() {
    setHasSubmitted(true);
    if (!error && !submitTitle.isPending && !submitTitle.isSuccess) {
      submitTitle.mutate(normalizeTitle(title));
    }
  }

  return (
    <Sheet
      title={heading}
      footer={<Button label={submitLabel} isLoading={submitTitle.isPending} onPress={handleSubmit} />}
    >
      <TextField
        label="Title"
        placeholder="Paris weekend"
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        value={title}
        onChangeText={setTitle}
        onSubmitEditing={handleSubmit}
        error={hasSubmitted || characterCount > 0 ? error : null}
        accessory={
          <AppText variant="caption" className="pr-4 text-muted">
            {characterCount}/{MAX_TITLE_LENGTH}
          </AppText>
        }
      />
    </Sheet>
  );
}
