import { useTranslation } from "react-i18next";

import { AppText } from "./AppText";

interface LengthCounterProps {
  readonly length: number;
  readonly maxLength: number;
}

export function LengthCounter({ length, maxLength }: LengthCounterProps) {
  const { t } = useTranslation();
  return (
    <AppText variant="secondary" color={length > maxLength ? "error" : "onSurfaceVariant"}>
      {t("common.length", { length, maxLength })}
    </AppText>
  );
}
