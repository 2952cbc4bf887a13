import { useId } from "react";
import Svg, { Circle, ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { skyColors } from "../theme/colors";

interface SunriseLogoProps {
  /** Diameter in dp. At 160 it matches Android's splash screen. */
  readonly size: number;
}

/** The launcher icon, clipped to a circle. The artwork repeats res/drawable/splash_icon.xml. */
export function SunriseLogo({ size }: SunriseLogoProps) {
  const skyId = useId();
  const clipId = useId();

  return (
    <Svg width={size} height={size} viewBox="18 18 72 72" aria-hidden>
      <Defs>
        <LinearGradient id={skyId} x1={54} y1={4} x2={54} y2={70} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor="#1F2766" />
          <Stop offset={0.5} stopColor="#5B3C86" />
          <Stop offset={1} stopColor="#C65F45" />
        </LinearGradient>
        <ClipPath id={clipId}>
          <Circle cx={54} cy={54} r={36} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Rect width={108} height={108} fill={`url(#${skyId})`} />
        <Circle cx={54} cy={55} r={32} fill={skyColors.sun} fillOpacity={0.12} />
        <Circle cx={54} cy={55} r={26} fill={skyColors.sun} fillOpacity={0.2} />
        <Circle cx={54} cy={55} r={20} fill={skyColors.sun} />
        <Path
          d="M54,42.5 V55 L62,50.4"
          fill="none"
          stroke={skyColors.onSun}
          strokeWidth={3.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path
          d="M0,74 C14,70 24,64 38,65 C52,66 60,72 72,71 C84,70 94,63 108,63 V108 H0 Z"
          fill="#352C7A"
        />
        <Path
          d="M0,78 C14,82 26,81 40,78 C56,74.5 68,77 80,79 C90,80.5 100,79 108,76 V108 H0 Z"
          fill="#16184A"
        />
      </G>
    </Svg>
  );
}
