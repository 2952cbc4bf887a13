import Slider from "@react-native-community/slider";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { ListRow } from "../../../components/ListRow";
import { MAX_VOLUME, MIN_VOLUME } from "../../../models/Alarm";
import { MIN_TOUCH_SIZE, radius, spacing } from "../../../theme/spacing";
import { createThemedStyles } from "../../../theme/themes";

interface VolumeFieldProps {
  readonly volume: number;
  readonly onChange: (volume: number) => void;
}

/** A transparent native slider takes the input, over a drawing of the Material 3 one. */
export function VolumeField({ volume, onChange }: VolumeFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ListRow icon="volume-high">
      <View style={styles.slider}>
        <View aria-hidden style={styles.drawing}>
          <View style={[styles.track, styles.activeTrack, { flexGrow: volume - MIN_VOLUME }]} />
          <View style={styles.handle} />
          <View style={[styles.track, { flexGrow: MAX_VOLUME - volume }]} />
        </View>
        <Slider
          accessibilityLabel={t("editor.volume")}
          aria-valuemin={MIN_VOLUME}
          aria-valuemax={MAX_VOLUME}
          aria-valuenow={volume}
          minimumValue={MIN_VOLUME}
          maximumValue={MAX_VOLUME}
          step={1}
          value={volume}
          onValueChange={onChange}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor="transparent"
          style={styles.input}
        />
      </View>
      <AppText aria-hidden style={styles.value}>
        {volume}
      </AppText>
    </ListRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slider: { flex: 1 },
  input: { height: MIN_TOUCH_SIZE },
  drawing: {
    ...StyleSheet.absoluteFill,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
  track: { height: 10, borderRadius: radius.full, backgroundColor: colors.primaryContainer },
  activeTrack: { backgroundColor: colors.primary },
  handle: { width: 4, height: 30, borderRadius: radius.full, backgroundColor: colors.primary },
  value: { minWidth: spacing.lg, textAlign: "center", fontVariant: ["tabular-nums"] },
}));
