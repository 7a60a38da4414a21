import { navigateBack } from "@/hooks/navigate-back";

import { Button } from "./button";
import { Sheet } from "./sheet";

/** A sheet that has only a message and a button that closes it. */
export function NoticeSheet({ title, subtitle }: { title: string; subtitle?: string }) {
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      footer={<Button label="Done" variant="secondary" onPress={navigateBack} />}
    />
  );
}
