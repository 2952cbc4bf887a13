import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { GradientFill } from "../../../components/GradientFill";
import { skyGradients } from "../../../theme/colors";

export type SkyKind = keyof typeof skyGradients;

interface HeaderSkyProps {
  readonly kind: SkyKind;
  readonly hasScenery: boolean;
}

const GRADIENT_OFFSETS = [0, 0.6, 1];

export function getSkyKind(hour: number): SkyKind {
  if (hour < 5 || hour >= 21) return "night";
  return hour < 8 || hour >= 18 ? "twilight" : "day";
}

/** The sky at the time of the next alarm. */
export const HeaderSky = memo(function HeaderSkyView({ kind, hasScenery }: HeaderSkyProps) {
  const { stops, body } = skyGradients[kind];
  const sunY = kind === "day" ? 78 : 104;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <GradientFill colors={stops} offsets={GRADIENT_OFFSETS} direction="diagonal" />
      {hasScenery && (
        <Svg width={358} height={136} style={styles.scenery}>
          {kind === "day" || kind === "twilight" ? (
            <G fill={body}>
              <Circle cx={304} cy={sunY} r={62} opacity={0.13} />
              <Circle cx={304} cy={sunY} r={44} opacity={0.22} />
              <Circle cx={304} cy={sunY} r={29} />
            </G>
          ) : (
            <G fill={body}>
              <Path d="M310 53a20 20 0 1 0 20 21 15 15 0 0 1-20-21z" />
              <Circle cx={258} cy={24} r={1.3} opacity={0.8} />
              <Circle cx={342} cy={56} r={1.5} opacity={0.8} />
              <Circle cx={276} cy={98} r={1.2} opacity={0.7} />
            </G>
          )}
          <G fill={stops[0]}>
            <Path d="M150 136c40-30 90-34 135-24s60 0 73-12v36z" opacity={0.88} />
            <Path d="M40 136c90-16 170-17 230-11s70 3 88-3v14z" />
          </G>
        </Svg>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  scenery: { position: "absolute", right: 0, bottom: 0 },
});
