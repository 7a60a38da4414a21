/** The tokens of `global.css`, for Skia, SVG and native props that take no class name. */
export const colors = {
  background: "#000000",
  card: "#1C1C1E",
  raised: "#2C2C2E",
  border: "#3A3A3C",
  foreground: "#FFFFFF",
  secondary: "#CFCFD4",
  muted: "#98989F",
  primary: "#FF7AAE",
  onPrimary: "#24060F",
  premium: "#BF8CFF",
  warning: "#FFB340",
  destructive: "#FF6961",
  success: "#63E6A0",
  info: "#64D2FF",
  highlight: "#FFD60A",
  paper: "#F6EDDF",
  print: "#FFFDF8",
  paperInk: "#2B1D17",
} as const;

export type ColorToken = keyof typeof colors;

const MEMBER_COLORS = [
  colors.highlight,
  colors.info,
  colors.premium,
  colors.success,
  colors.primary,
  "#FF9F5A",
  "#A5B4FC",
  "#C6F25E",
  "#5EEAD4",
  "#FDA4AF",
  "#F0ABFC",
  "#E7D3B0",
];

export function getMemberColor(colorIndex: number): string {
  return MEMBER_COLORS[colorIndex % MEMBER_COLORS.length] ?? colors.highlight;
}

/** The 15% tint behind badges and icons. */
export function getTint(token: ColorToken): string {
  return `${colors[token]}26`;
}
