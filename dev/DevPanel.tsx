import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { RestoreDialog } from "@/components/backup/RestoreDialog";
import { Button, ChipGroup, Row, Section, Text, Touchable } from "@/components/ui";
import { Size, Spacing } from "@/constants/layout";
import { getNow } from "@/domain/calendar";
import { useAppState } from "@/hooks/useAppState";
import { createStylesHook } from "@/hooks/useTheme";
import type { Backup } from "@/types/backup";
import { FAKE_TIP_RESULTS, type FakeTipStore } from "./fakeTipStore";
import type { FakeWidgetPublisher } from "./fakeWidgetPublisher";
import { generateSampleBackup, SAMPLE_PRESETS } from "./sampleData";
import { WidgetPreview } from "./WidgetPreview";

const useStyles = createStylesHook((colors) => ({
  panel: {
    maxHeight: "40%",
    paddingBottom: initialWindowMetrics?.insets.bottom,
    backgroundColor: colors.surfaceVariant,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
  content: {
    gap: Spacing.lg,
    padding: Spacing.lg,
    paddingTop: 0,
    width: "100%",
    maxWidth: Size.maxContentWidth,
    alignSelf: "center",
  },
}));

/** Takes its own space below the app, so that it never covers a screen. */
export function DevPanel({
  tipStore,
  widgetPublisher,
}: {
  tipStore: FakeTipStore;
  widgetPublisher: FakeWidgetPublisher;
}): ReactNode {
  const styles = useStyles();
  const { result } = useStore(tipStore.settings);
  const [isOpen, setIsOpen] = useState(false);
  const [sample, setSample] = useState<Backup | null>(null);
  if (useAppState((state) => state.status) !== "ready") return null;
  return (
    <View role="complementary" style={styles.panel}>
      <Touchable aria-expanded={isOpen} testID="dev-panel-toggle" onPress={() => setIsOpen(!isOpen)}>
        <Text variant="caption" centered>
          {isOpen ? "Hide developer tools" : "Developer tools"}
        </Text>
      </Touchable>
      {isOpen && (
        <ScrollView contentContainerStyle={styles.content}>
          <Section title="Widgets">
            <WidgetPreview publisher={widgetPublisher} />
          </Section>
          <Section title="Sample data">
            <Row wrap>
              {Object.entries(SAMPLE_PRESETS).map(([label, options]) => (
                <Button
                  key={label}
                  grow
                  variant="tonal"
                  label={label}
                  onPress={() => setSample(generateSampleBackup(options, getNow()))}
                />
              ))}
            </Row>
          </Section>
          <Section title="Tip result">
            <ChipGroup
              label="Tip result"
              options={FAKE_TIP_RESULTS.map((value) => ({ value, label: value }))}
              value={result}
              onSelect={(value) => tipStore.settings.setState({ result: value })}
            />
          </Section>
        </ScrollView>
      )}
      {sample && <RestoreDialog backup={sample} onClose={() => setSample(null)} />}
    </View>
  );
}
