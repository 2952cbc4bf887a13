export const lightColors = {
  background: "#F3F3FA",
  surface: "#FFFFFF",
  surfaceVariant: "#E6E7F4",
  dialog: "#FFFFFF",
  onSurface: "#191B26",
  onSurfaceVariant: "#565A6E",
  outline: "#777B90",
  outlineVariant: "#E3E4EF",
  primary: "#3A4CB4",
  onPrimary: "#FFFFFF",
  primaryContainer: "#DFE2FF",
  onPrimaryContainer: "#15226E",
  accent: "#FFB95F",
  onAccent: "#3A2300",
  error: "#B3261E",
  banner: "#B3261E",
  onBanner: "#FFFFFF",
  success: "#1E6B45",
  inverseSurface: "#282C3F",
  inverseOnSurface: "#F3F3FA",
  inversePrimary: "#BAC3FF",
  backdrop: "#080A168C",
  pressed: "#191B2614",
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  background: "#0E1019",
  surface: "#1A1D2B",
  surfaceVariant: "#282C3F",
  dialog: "#282C3F",
  onSurface: "#E6E7F4",
  onSurfaceVariant: "#AEB1C6",
  outline: "#8B8FA5",
  outlineVariant: "#2A2E41",
  primary: "#BAC3FF",
  onPrimary: "#15226E",
  primaryContainer: "#303C88",
  onPrimaryContainer: "#DFE2FF",
  accent: "#FFB95F",
  onAccent: "#3A2300",
  error: "#FFB4AB",
  banner: "#93000A",
  onBanner: "#FFDAD6",
  success: "#86D8AB",
  inverseSurface: "#E6E7F4",
  inverseOnSurface: "#191B26",
  inversePrimary: "#3A4CB4",
  backdrop: "#04050CA6",
  pressed: "#E6E7F41A",
};

/** The colours of the sky scenes, which are the same in both themes. */
export const skyColors = {
  splash: "#1F2766",
  text: "#FFFFFF",
  secondaryText: "#E4E6F8",
  sun: "#FFC978",
  onSun: "#3A2300",
  halo: "#FFC9782B",
  panel: "#0B0E2A61",
  panelPressed: "#FFFFFF3D",
  track: "#FFFFFF38",
  farHill: "#2A2468",
  nearHill: "#191B4D",
};

export const skyGradients = {
  twilight: { stops: ["#1F2766", "#5B3C86", "#C65F45"], body: "#FFC978" },
  day: { stops: ["#1B4C9C", "#2563B8", "#4A90D9"], body: "#FFE39A" },
  night: { stops: ["#0B0E2A", "#1B2160", "#33408F"], body: "#E9ECFF" },
  idle: { stops: ["#33374B", "#3D4259", "#4B5069"], body: "#C9CCE0" },
} as const;

export const RINGING_GRADIENT = ["#0B0E2A", "#222A6B", "#6B3F7E", "#B4533F"] as const;
