import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, View } from "react-native";
import { TextInput } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { groupTableAtom } from "../../../atoms/snapshotAtoms";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { Backdrop } from "../../../components/Backdrop";
import { DialogCard } from "../../../components/DialogCard";
import { FieldError } from "../../../components/FieldError";
import { LengthCounter } from "../../../components/LengthCounter";
import { useSubmitCommand } from "../../../components/toast/useSubmitCommand";
import type { AppRuntime } from "../../../core/AppRuntime";
import { formatValidationError } from "../../../core/i18n/formatValidationError";
import { GROUP_NAME_MAX_LENGTH } from "../../../models/Group";
import { countCodePoints, normalizeText } from "../../../models/text";
import type { ValidationErrorCode } from "../../../models/ValidationError";
import type { ScreenProps } from "../../../navigation/routes";
import { radius, spacing } from "../../../theme/spacing";
import { createThemedStyles } from "../../../theme/themes";

export function GroupDialogScreen({ navigation, route }: ScreenProps<"GroupDialog">) {
  const { groupId, purpose } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const submitCommand = useSubmitCommand();
  const groups = useAtomValue(groupTableAtom);
  const initialName = groupId === undefined ? "" : (groups.get(groupId)?.name ?? "");
  const [name, setName] = useState(initialName);
  const [rejectionCode, setRejectionCode] = useState<ValidationErrorCode | null>(null);

  const length = countCodePoints(normalizeText(name));
  const errorCode = length > GROUP_NAME_MAX_LENGTH ? "nameTooLong" : rejectionCode;
  const title = t(groupId === undefined ? "groups.dialog.newTitle" : "groups.dialog.renameTitle");

  async function saveGroup(runtime: AppRuntime): Promise<void> {
    if (groupId !== undefined) {
      await runtime.renameGroup(groupId, name);
      return navigation.popTo("Home");
    }
    const group = await runtime.createGroup(name);
    if (purpose === undefined) return navigation.popTo("Home");
    navigation.popTo(
      "AlarmEditor",
      { createdGroup: { groupId: group.id, purpose } },
      { merge: true },
    );
  }

  function handleSave(): void {
    submitCommand(saveGroup, setRejectionCode);
  }

  function handleChangeText(text: string): void {
    setName(text);
    setRejectionCode(null);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {/* A stray tap outside the dialog must not discard typed text. */}
      <Backdrop onPress={name === initialName ? () => navigation.goBack() : undefined} />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.dialog, { marginTop: insets.top }]}
      >
        <DialogCard
          title={title}
          actions={
            <>
              <AppButton label={t("common.cancel")} onPress={() => navigation.goBack()} />
              <AppButton kind="filled" label={t("common.save")} onPress={handleSave} />
            </>
          }
        >
          {purpose === "saveAlarm" && (
            <AppText color="onSurfaceVariant" style={styles.explanation}>
              {t("groups.dialog.neededForAlarm")}
            </AppText>
          )}
          <TextInput
            mode="outlined"
            label={t("groups.dialog.name")}
            aria-label={t("groups.dialog.name")}
            value={name}
            error={errorCode !== null}
            autoFocus
            selectTextOnFocus
            autoCapitalize="sentences"
            returnKeyType="done"
            submitBehavior="submit"
            onChangeText={handleChangeText}
            onSubmitEditing={handleSave}
            style={styles.input}
            outlineStyle={styles.outline}
          />
          <View style={styles.helperLine}>
            {errorCode !== null && (
              <FieldError message={formatValidationError(errorCode)} style={styles.error} />
            )}
            <LengthCounter length={length} maxLength={GROUP_NAME_MAX_LENGTH} />
          </View>
        </DialogCard>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, justifyContent: "center" },
  dialog: { flexShrink: 1, padding: spacing.base, pointerEvents: "box-none" },
  explanation: { marginBottom: spacing.md },
  input: { backgroundColor: colors.dialog },
  outline: { borderRadius: radius.tile },
  helperLine: {
    flexDirection: "row",
    justifyContent: "flex-end",
    gap: spacing.md,
    paddingTop: spacing.xs + 2,
    paddingHorizontal: spacing.base,
  },
  error: { flex: 1 },
}));
