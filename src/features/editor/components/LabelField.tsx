import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { FieldError } from "../../../components/FieldError";
import { LengthCounter } from "../../../components/LengthCounter";
import { ListRow } from "../../../components/ListRow";
import { formatValidationError } from "../../../core/i18n/formatValidationError";
import { LABEL_MAX_LENGTH } from "../../../models/Alarm";
import { spacing } from "../../../theme/spacing";
import { createThemedStyles, useColors } from "../../../theme/themes";
import { typography } from "../../../theme/typography";
import { getLabelLength } from "../alarmDraft";

interface LabelFieldProps {
  readonly label: string;
  readonly onChange: (label: string) => void;
}

export function LabelField({ label, onChange }: LabelFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const length = getLabelLength({ label });
  return (
    <ListRow icon="label-outline">
      <View style={styles.field}>
        <TextInput
          aria-label={t("editor.label")}
          placeholder={t("editor.labelPlaceholder")}
          placeholderTextColor={colors.onSurfaceVariant}
          value={label}
          autoCapitalize="sentences"
          returnKeyType="done"
          onChangeText={onChange}
          style={styles.input}
        />
        {length > LABEL_MAX_LENGTH && (
          <FieldError message={formatValidationError("labelTooLong")} style={styles.error} />
        )}
      </View>
      <LengthCounter length={length} maxLength={LABEL_MAX_LENGTH} />
    </ListRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { flex: 1 },
  input: {
    ...typography.body,
    color: colors.onSurface,
    paddingVertical: spacing.base,
    paddingHorizontal: 0,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  error: { marginTop: -spacing.md, marginBottom: spacing.md },
}));
