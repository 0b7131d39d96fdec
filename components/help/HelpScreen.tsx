import type { ReactNode } from "react";
import { Card, Screen, Text } from "@/components/ui";
import { goBack } from "@/hooks/navigation";
import { t } from "@/i18n";
import { QuitlineList } from "./QuitlineList";

export function HelpScreen(): ReactNode {
  return (
    <Screen title={t("help.title")} onBack={goBack}>
      <Card gap="xs">
        <Text variant="subheading" headingLevel={2}>
          {t("help.quitlines")}
        </Text>
        <QuitlineList />
      </Card>
      {Object.values(t("help.topics", { returnObjects: true })).map(({ title, body }) => (
        <Card key={title} gap="xs">
          <Text variant="subheading" headingLevel={2}>
            {title}
          </Text>
          <Text color="onSurfaceVariant">{body}</Text>
        </Card>
      ))}
    </Screen>
  );
}
