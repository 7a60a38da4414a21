import { clsx, type ClassValue } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";

// Without the custom sizes, tailwind-merge takes `text-body` for a colour and drops it beside `text-muted`.
const mergeTailwindClasses = extendTailwindMerge({
  extend: { theme: { text: ["large-title", "title", "heading", "body", "detail", "caption"] } },
});

export function mergeClassNames(...classNames: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classNames));
}
