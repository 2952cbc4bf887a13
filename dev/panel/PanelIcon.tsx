import glyphMap from "@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json";

export type PanelIconName = keyof typeof glyphMap;

interface PanelIconProps {
  readonly name: PanelIconName;
}

export function PanelIcon({ name }: PanelIconProps) {
  return (
    <span className="icon" aria-hidden>
      {String.fromCodePoint(glyphMap[name])}
    </span>
  );
}
