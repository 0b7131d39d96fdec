import { router, type Href } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Button, Card, Column, IconButton, Row, Text } from "@/components/ui";
import { toLocalDate } from "@/domain/calendar";
import { useAppContext, useClock } from "@/hooks/useAppState";
import { handleLink } from "@/hooks/useExternalNavigation";
import type { AppContext } from "@/store/appContext";
import { buildWidgetContent } from "@/widgets/widgetContent";
import type { FakeWidgetPublisher } from "./fakeWidgetPublisher";

/** A browser cannot receive the app's URL scheme, so the link goes straight to the app's listener and the router. */
function openLink(context: AppContext, url: string): void {
  handleLink(context, url);
  router.navigate(url.replace("quitapp://", "/") as Href);
}

export function WidgetPreview({ publisher }: { publisher: FakeWidgetPublisher }): ReactNode {
  const context = useAppContext();
  const { snapshot } = useStore(publisher.published);
  const today = useClock(toLocalDate);
  if (!snapshot) return null;

  const content = buildWidgetContent(snapshot, today);
  return (
    <>
      <Row wrap>
        {(["small", "medium"] as const).map((size) => (
          <Card key={size} testID={`widget-${size}`}>
            <Row gap="md">
              <Column gap="none">
                <Text variant="caption">{content.weekday}</Text>
                <Text variant="figure" testID="widget-count">
                  {content.count}
                </Text>
              </Column>
              <IconButton
                icon="plus"
                variant="primary"
                label={content.logLabel}
                onPress={() => openLink(context, content.logUrl)}
              />
              {size === "medium" && (
                <Column gap="xs">
                  <Button
                    variant={content.isSmokeFree ? "primary" : "tonal"}
                    label={content.smokeFreeLabel}
                    onPress={() => openLink(context, content.smokeFreeUrl)}
                  />
                  <Button variant="sos" label={content.sosLabel} onPress={() => openLink(context, content.sosUrl)} />
                </Column>
              )}
            </Row>
          </Card>
        ))}
      </Row>
      {[content.logUrl, content.smokeFreeUrl, content.sosUrl].map((url) => (
        <Text key={url} selectable variant="caption" testID="widget-link">
          {url}
        </Text>
      ))}
    </>
  );
}
