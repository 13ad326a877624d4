const light = {
  page: "#F8FAFC",
  card: "#FFFFFF",
  inset: "#F1F5F9",
  border: "#E2E8F0",
  fieldBorder: "#64748B",
  text: "#0F172A",
  supporting: "#475569",
  brand: "#4F46E5",
  onBrand: "#FFFFFF",
  onBrandTint: "#4338CA",
  brandTint: "#EEF2FF",
  success: "#047857",
  successTint: "#D1FAE5",
  warning: "#92400E",
  warningTint: "#FEF3C7",
  error: "#B91C1C",
  errorTint: "#FEE2E2",
  danger: "#DC2626",
  metadata: "#0E7490",
  metadataTint: "#ECFEFF",
  viewer: "#525659",
  scrim: "#0F172A99",
  toast: "#0F172A",
  onToast: "#FFFFFF",
  /** White on every gradient and on `danger`, in both themes. */
  onColour: "#FFFFFF",
  onWhite: "#0F172A",
  glass: "#FFFFFF22",
  transparent: "transparent",
};

export type Palette = typeof light;
export type Colour = keyof Palette;

const dark: Palette = {
  ...light,
  page: "#0F172A",
  card: "#1E293B",
  inset: "#0F172A",
  border: "#334155",
  fieldBorder: "#94A3B8",
  text: "#F1F5F9",
  supporting: "#94A3B8",
  brand: "#818CF8",
  onBrand: "#0F172A",
  onBrandTint: "#A5B4FC",
  brandTint: "#1E1B4B",
  success: "#34D399",
  successTint: "#064E3B",
  warning: "#FBBF24",
  warningTint: "#451A03",
  error: "#F87171",
  errorTint: "#450A0A",
  metadata: "#22D3EE",
  metadataTint: "#083344",
  viewer: "#1F2937",
  scrim: "#000000A6",
  toast: "#F1F5F9",
  onToast: "#0F172A",
};

export const PALETTES = { light, dark };

/** A text colour and the tint that it stands on. */
export const TONES = {
  neutral: { ink: "supporting", fill: "inset" },
  brand: { ink: "onBrandTint", fill: "brandTint" },
  success: { ink: "success", fill: "successTint" },
  warning: { ink: "warning", fill: "warningTint" },
  error: { ink: "error", fill: "errorTint" },
  metadata: { ink: "metadata", fill: "metadataTint" },
} as const satisfies Record<string, { ink: Colour; fill: Colour }>;

export type Tone = keyof typeof TONES;

export const GRADIENTS = {
  header: ["#4F46E5", "#7C3AED", "#DB2777"],
  pill: ["#4F46E5", "#7C3AED"],
  teal: ["#0E7490", "#0F6182"],
  purple: ["#9239E5", "#1B25A8"],
} as const;

export const TYPE = {
  appTitle: { fontFamily: "Inter_800ExtraBold", fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  title: { fontFamily: "Inter_700Bold", fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: "Inter_700Bold", fontSize: 18, lineHeight: 24 },
  button: { fontFamily: "Inter_700Bold", fontSize: 16, lineHeight: 22 },
  row: { fontFamily: "Inter_500Medium", fontSize: 16, lineHeight: 22 },
  body: { fontFamily: "Inter_400Regular", fontSize: 15, lineHeight: 23 },
  label: { fontFamily: "Inter_600SemiBold", fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: "Inter_400Regular", fontSize: 13, lineHeight: 18 },
  facts: { fontFamily: "Inter_500Medium", fontSize: 12, lineHeight: 17 },
  badge: { fontFamily: "Inter_700Bold", fontSize: 11, lineHeight: 15 },
} as const;

export const RADIUS = { badge: 6, tile: 10, control: 12, row: 14, card: 16, header: 18, sheet: 24 } as const;

export const GUTTER = 12;
export const TOUCH_TARGET = 44;
export const READING_WIDTH = 720;
/** From this window width on, a list stands beside its controls. */
export const WIDE_LAYOUT = 720;
export const SIDE_PANEL_WIDTH = 340;
