import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card, Row } from "@/components/ui";
import { LungScore } from "./LungScore";
import { MoneyFigures } from "./MoneyFigures";

const styles = StyleSheet.create({
  row: { alignItems: "stretch" },
  card: { flexGrow: 1, maxWidth: "100%", justifyContent: "center" },
});

/** Two cards that share a row, and stack when a figure needs the width. */
export function FigureCards(): ReactNode {
  return (
    <Row gap="md" wrap style={styles.row}>
      <Card gap="none" style={styles.card}>
        <MoneyFigures />
      </Card>
      <Card gap="none" style={styles.card}>
        <LungScore />
      </Card>
    </Row>
  );
}
