import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { version } from "../../../../package.json";
import { appSettingsAtom, permissionGrantsAtom } from "../../../atoms/snapshotAtoms";
import { ListRow } from "../../../components/ListRow";
import { ScreenFrame } from "../../../components/ScreenFrame";
import { ScrollContent } from "../../../components/ScrollContent";
import { SectionCard } from "../../../components/SectionCard";
import { TitleBar } from "../../../components/TitleBar";
import { useRunCommand } from "../../../components/toast/useRunCommand";
import { ToggleSwitch } from "../../../components/ToggleSwitch";
import { listRequiredPermissions } from "../../../models/Permission";
import type { ScreenProps } from "../../../navigation/routes";
import { PermissionRow } from "../components/PermissionRow";

export function PreferencesScreen({ navigation }: ScreenProps<"Settings">) {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const settings = useAtomValue(appSettingsAtom);
  const grants = useAtomValue(permissionGrantsAtom);

  return (
    <ScreenFrame>
      <TitleBar title={t("settings.title")} onBack={() => navigation.goBack()} />
      <ScrollContent>
        <SectionCard title={t("settings.homeScreen")}>
          <ListRow
            icon="timer-sand"
            title={t("settings.showRemainingTime")}
            description={t("settings.showRemainingTimeDetail")}
          >
            <ToggleSwitch
              value={settings.showRemainingTime}
              accessibilityLabel={t("settings.showRemainingTime")}
              onChange={(showRemainingTime) =>
                runCommand((runtime) => runtime.updateSettings({ showRemainingTime }))
              }
            />
          </ListRow>
        </SectionCard>
        <SectionCard title={t("settings.permissions")}>
          {listRequiredPermissions(grants).map((kind) => (
            <PermissionRow key={kind} kind={kind} isGranted={grants[kind] === true} />
          ))}
        </SectionCard>
        <SectionCard title={t("settings.about")}>
          <ListRow
            icon="shield-check-outline"
            title={t("settings.version", { version })}
            description={t("settings.offline")}
          />
          <ListRow
            icon="file-document-outline"
            title={t("settings.licenses")}
            trailingIcon="chevron-right"
            onPress={() => navigation.navigate("OpenSource")}
          />
        </SectionCard>
      </ScrollContent>
    </ScreenFrame>
  );
}
