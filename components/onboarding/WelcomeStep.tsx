import { useRef, type ReactNode } from "react";
import { StyleSheet, type ScrollView } from "react-native";
import { RestoreRow } from "@/components/backup/RestoreRow";
import { MODE_ICONS } from "@/components/profile/modeIcons";
import { Card, Column, ListRow, ScreenFrame, ScreenScroll, Text } from "@/components/ui";
import { Spacing } from "@/constants/layout";
import { t } from "@/i18n";
import { MODES, type Mode } from "@/types/model";
import { Logo } from "./Logo";

const styles = StyleSheet.create({
  hero: { paddingVertical: Spacing.lg },
  restore: { paddingHorizontal: Spacing.lg, paddingTop: Spacing.sm },
});

export function WelcomeStep({ onSelect }: { onSelect(mode: Mode): void }): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  return (
    <ScreenFrame title={t("common.appName")}>
      <ScreenScroll ref={scrollView}>
        <Column centered style={styles.hero}>
          <Logo />
          <Text variant="figure" centered>
            {t("onboarding.tagline")}
          </Text>
          <Text color="onSurfaceVariant" centered>
            {t("onboarding.privacy")}
          </Text>
        </Column>
        <Column gap="none">
          <Text variant="title" headingLevel={2}>
            {t("onboarding.question")}
          </Text>
          <Text variant="caption">{t("onboarding.changeLater")}</Text>
        </Column>
        {MODES.map((mode) => (
          <Card key={mode} list>
            <ListRow
              icon={MODE_ICONS[mode]}
              title={t(`modes.${mode}.title`)}
              detail={t(`modes.${mode}.body`)}
              onPress={() => onSelect(mode)}
            />
          </Card>
        ))}
        <Column gap="none" style={styles.restore}>
          <RestoreRow onErrorLayout={() => scrollView.current?.scrollToEnd({ animated: false })} />
        </Column>
      </ScreenScroll>
    </ScreenFrame>
  );
}
