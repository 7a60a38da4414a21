import { cva, type VariantProps } from "class-variance-authority";
import { Text, type TextProps } from "react-native";

import { mergeClassNames } from "@/utils/class-names";

const textVariants = cva("text-foreground", {
  variants: {
    variant: {
      largeTitle: "text-large-title font-bold tracking-tight",
      title: "text-title font-bold tracking-tight",
      heading: "text-heading font-bold tracking-tight",
      label: "text-body font-semibold",
      body: "text-body",
      detail: "text-detail",
      caption: "text-caption",
      overline: "text-caption font-semibold tracking-wide text-muted uppercase",
    },
  },
  defaultVariants: { variant: "body" },
});

const HEADER_VARIANTS = new Set(["largeTitle", "title", "heading"]);

export function AppText({ variant, className, ...props }: TextProps & VariantProps<typeof textVariants>) {
  const isHeader = HEADER_VARIANTS.has(variant ?? "body");
  return (
    <Text
      role={isHeader ? "heading" : undefined}
      // As in the system's own text styles, titles grow less than body text.
      maxFontSizeMultiplier={isHeader ? 1.4 : 2}
      className={mergeClassNames(textVariants({ variant }), className)}
      {...props}
    />
  );
}
