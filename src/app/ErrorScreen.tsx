import { View } from "react-native";

import { AppButton } from "../components/AppButton";
import { FieldError } from "../components/FieldError";
import { Icon, type IconName } from "../components/Icon";
import { MessageView } from "../components/MessageView";
import { ScreenFrame } from "../components/ScreenFrame";
import { ScrollContent } from "../components/ScrollContent";
import { radius, spacing } from "../theme/spacing";
import { createThemedStyles, useColors } from "../theme/themes";

interface ErrorScreenProps {
  readonly icon: IconName;
  readonly title: string;
  readonly message: string;
  readonly actionLabel: string;
  readonly actionError?: string;
  readonly onAction: () => void;
}

export function ErrorScreen(props: ErrorScreenProps) {
  const { icon, title, message, actionLabel, actionError, onAction } = props;
  const styles = useStyles();
  const colors = useColors();
  const illustration = (
    <View style={styles.badge}>
      <Icon name={icon} size={48} color={colors.onPrimaryContainer} />
    </View>
  );
  return (
    <ScreenFrame>
      <ScrollContent isCentered>
        <MessageView illustration={illustration} title={title} message={message}>
          <AppButton kind="filled" label={actionLabel} onPress={onAction} />
          {actionError !== undefined && <FieldError message={actionError} />}
        </MessageView>
      </ScrollContent>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    padding: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: colors.primaryContainer,
  },
}));
