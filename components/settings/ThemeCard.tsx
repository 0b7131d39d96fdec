import type { ReactNode } from "react";
import { Card, ErrorMessage, SegmentedControl, Text, type IconName } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { savePreferences } from "@/store/preferenceActions";
import { THEME_PREFERENCES, type ThemePreference } from "@/types/model";

const THEME_ICONS: Record<ThemePreference, IconName> = { system: "sunMoon", light: "sun", dark: "moon" };

export function ThemeCard(): ReactNode {
  const preference = useAppData((data) => data.profile.theme);
  const save = useAction(savePreferences, { repeat: "queue" });
  return (
    <Card gap="sm">
      <SegmentedControl
        label={t("settings.theme")}
        options={THEME_PREFERENCES.map((value) => ({
          value,
          label: t(`settings.themes.${value}`),
          icon: THEME_ICONS[value],
        }))}
        value={preference}
        onSelect={(theme) => save.run({ theme })}
      />
      <Text variant="caption">{t("settings.themeHint")}</Text>
      <ErrorMessage message={save.error} />
    </Card>
  );
}
