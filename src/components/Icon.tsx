import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons";

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  readonly name: IconName;
  readonly color: string | undefined;
  readonly size?: number;
}

/** Icons are decorative: the control around one carries the name. */
export function Icon({ name, color, size = 24 }: IconProps) {
  return <MaterialDesignIcons name={name} color={color} size={size} aria-hidden />;
}
