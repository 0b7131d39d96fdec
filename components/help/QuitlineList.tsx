import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { ErrorMessage, ListRow, Text } from "@/components/ui";
import { QUITLINES } from "@/content";
import { useAction } from "@/hooks/useAction";
import { regionCode } from "@/i18n/deviceLocale";

function dialNumber(_context: unknown, phoneNumber: string): Promise<void> {
  return Linking.openURL(`tel:${phoneNumber.replace(/\D/g, "")}`);
}

/** The quitlines of the device's region. */
export function QuitlineList(): ReactNode {
  const { t } = useTranslation();
  const dial = useAction(dialNumber, { fallbackError: "linkFailed" });
  const quitlines = QUITLINES.filter((quitline) => quitline.regionCode === regionCode);
  if (quitlines.length === 0) return <Text color="onSurfaceVariant">{t("help.noQuitline")}</Text>;
  return (
    <>
      {quitlines.map(({ name, phoneNumber, note }) => (
        <ListRow
          key={name}
          icon="phone"
          title={t("help.call", { phoneNumber })}
          detail={note ? `${name} · ${note}` : name}
          onPress={() => dial.run(phoneNumber)}
        />
      ))}
      <ErrorMessage message={dial.error} />
    </>
  );
}
