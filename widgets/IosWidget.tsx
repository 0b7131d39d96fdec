import { HStack, Image, Link, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  minimumScaleFactor,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import { createWidget, type WidgetEnvironment } from "expo-widgets";
import type { ReactElement } from "react";
import type { ColorScheme, Palette } from "@/constants/colors";
import type { WidgetContent } from "./widgetContent";

/** Both are absent in WidgetKit's placeholder. */
interface IosWidgetProps {
  content?: WidgetContent;
  palettes?: Record<ColorScheme, Palette>;
}

/** The directive serializes this function, so it can use only its parameters and the SwiftUI globals. */
function IosWidget({ content, palettes }: IosWidgetProps, environment: WidgetEnvironment): ReactElement {
  "widget";
  if (!content || !palettes) return <Image systemName="leaf" modifiers={[containerBackground("clear", "widget")]} />;

  const colors = palettes[environment.colorScheme ?? "light"];
  const count = (
    <VStack
      alignment="leading"
      modifiers={[accessibilityElement("ignore"), accessibilityLabel(content.todayCountLabel)]}
    >
      <Text modifiers={[font({ size: 15, weight: "medium" }), foregroundStyle(colors.onSurfaceVariant)]}>
        {content.todayLabel}
      </Text>
      <Text
        modifiers={[font({ size: 44, weight: "bold" }), minimumScaleFactor(0.5), foregroundStyle(colors.onSurface)]}
      >
        {content.count}
      </Text>
    </VStack>
  );
  const plus = (
    <Image
      systemName="plus"
      size={22}
      color={colors.onPrimary}
      modifiers={[
        frame({ width: 48, height: 48 }),
        background(colors.primary),
        cornerRadius(24),
        accessibilityLabel(content.logLabel),
      ]}
    />
  );
  const surface = containerBackground(colors.surface, "widget");

  if (environment.widgetFamily === "systemSmall") {
    return (
      <HStack modifiers={[surface, widgetURL(content.wholeWidgetLogUrl)]}>
        {count}
        <Spacer />
        {plus}
      </HStack>
    );
  }

  const renderButton = (label: string, url: string, textColor: string, fillColor: string): ReactElement => (
    <Link destination={url}>
      <Text
        modifiers={[
          font({ size: 15, weight: "semibold" }),
          foregroundStyle(textColor),
          frame({ width: 144, height: 48 }),
          background(fillColor),
          cornerRadius(12),
        ]}
      >
        {label}
      </Text>
    </Link>
  );
  return (
    <HStack spacing={8} modifiers={[surface]}>
      {count}
      <Spacer />
      <Link destination={content.logUrl}>{plus}</Link>
      <VStack spacing={8}>
        {renderButton(
          content.smokeFreeLabel,
          content.smokeFreeUrl,
          content.isSmokeFree ? colors.onPrimary : colors.primary,
          content.isSmokeFree ? colors.primary : colors.primaryContainer
        )}
        {renderButton(content.sosLabel, content.sosUrl, colors.onSos, colors.sos)}
      </VStack>
    </HStack>
  );
}

export const todayWidget = createWidget("TodayWidget", IosWidget);
