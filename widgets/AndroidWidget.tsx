import type { ReactElement } from "react";
import { FlexWidget, TextWidget, type FlexWidgetStyle, type TextWidgetStyle } from "react-native-android-widget";
import { Palettes, type ColorScheme } from "@/constants/colors";
import { Radius, Size, Spacing } from "@/constants/layout";
import type { WidgetContent } from "./widgetContent";

interface LinkButtonProps {
  label: string;
  text?: string;
  uri: string;
  style: FlexWidgetStyle;
  textStyle: TextWidgetStyle;
}

function LinkButton({ label, text = label, uri, style, textStyle }: LinkButtonProps): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri }}
      accessibilityLabel={label}
      style={{
        width: Size.control,
        height: Size.control,
        marginLeft: Spacing.sm,
        borderRadius: Radius.card,
        alignItems: "center",
        justifyContent: "center",
        ...style,
      }}
    >
      <TextWidget
        text={text}
        allowFontScaling={false}
        style={{ fontSize: 14, fontWeight: "600", textAlign: "center", ...textStyle }}
      />
    </FlexWidget>
  );
}

interface AndroidWidgetProps {
  content: WidgetContent;
  scheme: ColorScheme;
  isMedium: boolean;
}

/** Android refreshes a widget at most every 30 minutes, so the weekday says which date the count is for. */
export function AndroidWidget({ content, scheme, isMedium }: AndroidWidgetProps): ReactElement {
  const colors = Palettes[scheme];
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={content.countLabel}
      style={{
        width: "match_parent",
        height: "match_parent",
        flexDirection: "row",
        alignItems: "center",
        paddingHorizontal: Spacing.md,
        borderRadius: Radius.sheet,
        backgroundColor: colors.surface,
      }}
    >
      <FlexWidget style={{ flex: 1 }}>
        <TextWidget text={content.weekday} maxLines={1} style={{ fontSize: 13, color: colors.onSurfaceVariant }} />
        <TextWidget
          text={content.count}
          maxLines={1}
          allowFontScaling={false}
          style={{ fontSize: 28, fontWeight: "700", color: colors.onSurface }}
        />
      </FlexWidget>
      <LinkButton
        label={content.logLabel}
        text="+"
        uri={content.logUrl}
        style={{ backgroundColor: colors.primary }}
        textStyle={{ color: colors.onPrimary, fontSize: 26 }}
      />
      {isMedium && (
        <LinkButton
          label={content.smokeFreeLabel}
          uri={content.smokeFreeUrl}
          style={{ backgroundColor: content.isSmokeFree ? colors.primary : colors.primaryContainer, width: 92 }}
          textStyle={{ color: content.isSmokeFree ? colors.onPrimary : colors.primary }}
        />
      )}
      {isMedium && (
        <LinkButton
          label={content.sosLabel}
          uri={content.sosUrl}
          style={{ backgroundColor: colors.sos }}
          textStyle={{ color: colors.onSos }}
        />
      )}
    </FlexWidget>
  );
}
