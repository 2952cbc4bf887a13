import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { GradientFill } from "../../../components/GradientFill";
import { skyColors, skyGradients } from "../../../theme/colors";
import { radius } from "../../../theme/spacing";

const GRADIENT_OFFSETS = [0, 0.58, 0.92];

export function SunriseScene() {
  return (
    <View aria-hidden style={styles.scene}>
      <GradientFill
        colors={skyGradients.twilight.stops}
        offsets={GRADIENT_OFFSETS}
        direction="vertical"
      />
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 358 230" preserveAspectRatio="xMidYMax slice">
          <G fill={skyColors.sun}>
            <Circle cx={179} cy={170} r={120} opacity={0.1} />
            <Circle cx={179} cy={170} r={88} opacity={0.18} />
            <Circle cx={179} cy={170} r={58} />
          </G>
          <Path
            d="M179 133v33l21-12"
            fill="none"
            stroke={skyColors.onSun}
            strokeWidth={6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Path d="M0 190c60-24 120-18 180 0s120 12 178-14v54H0z" fill={skyColors.farHill} />
          <Path d="M0 212c70-16 130-12 190-2s110 6 168-6v26H0z" fill={skyColors.nearHill} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    flexGrow: 1,
    minHeight: 140,
    maxHeight: 230,
    borderRadius: radius.dialog,
    overflow: "hidden",
  },
});
