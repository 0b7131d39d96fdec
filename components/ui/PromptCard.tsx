import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Spacing } from "@/constants/layout";
import { t } from "@/i18n";
import { IconButton } from "./Button";
import { Card } from "./Card";
import { Column, Row } from "./Flex";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { Text } from "./Text";
import { TONES, type Tone } from "./tones";

export interface PromptProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  body: string;
  children?: ReactNode;
}

interface PromptCardProps extends PromptProps {
  /** Shows a close button. */
  onDismiss?: () => void;
  /** Omits the tint, for a prompt that must not compete with another. */
  untinted?: boolean;
  testID?: string;
}

// The negative margin keeps the touch target from adding to the card's height.
const styles = StyleSheet.create({ dismiss: { margin: -Spacing.md + 1 } });

/** A tinted card for a question or a note, with its actions as `children`. */
export function PromptCard({
  icon,
  tone = "info",
  title,
  body,
  onDismiss,
  untinted,
  testID,
  children,
}: PromptCardProps): ReactNode {
  return (
    <Card tone={untinted ? undefined : tone} gap="sm" testID={testID}>
      <Row gap="md" alignTop>
        {icon && <Icon name={icon} size={22} color={TONES[tone].foreground} />}
        <Column gap="none" fill>
          <Text variant="subheading" headingLevel={2}>
            {title}
          </Text>
          <Text variant="detail">{body}</Text>
        </Column>
        {onDismiss && (
          <View style={styles.dismiss}>
            <IconButton variant="ghost" icon="x" label={t("common.close")} onPress={onDismiss} />
          </View>
        )}
      </Row>
      {children}
    </Card>
  );
}
