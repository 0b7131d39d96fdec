import { useState, type ReactNode } from "react";
import { Linking } from "react-native";
import { ChipGroup, ErrorMessage, Icon, ListRow, Text } from "@/components/ui";
import { QUITLINES } from "@/content";
import { useAction } from "@/hooks/useAction";
import { useAppState } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { regionCode as deviceRegionCode } from "@/i18n/deviceLocale";
import { savePreferences } from "@/store/preferenceActions";

function dialNumber(_context: unknown, phoneNumber: string): Promise<void> {
  return Linking.openURL(`tel:${phoneNumber.replace(/\D/g, "")}`);
}

/** The quitlines of the chosen country, or else of the device's. The choice applies even when it cannot be stored. */
export function QuitlineList(): ReactNode {
  const dial = useAction(dialNumber, { fallbackError: "linkFailed" });
  const save = useAction(savePreferences, { repeat: "queue" });
  const profile = useAppState((state) => state.data?.profile);
  const [selectedRegionCode, setSelectedRegionCode] = useState<string>();
  const [isChoosing, setIsChoosing] = useState(false);
  const regionCode = selectedRegionCode ?? profile?.quitlineRegion ?? deviceRegionCode;
  const quitlines = QUITLINES.filter((quitline) => quitline.regionCode === regionCode);
  const countries = Object.entries(t("help.countries", { returnObjects: true })).map(([value, label]) => ({
    value,
    label,
  }));
  const country = countries.find(({ value }) => value === regionCode);

  const selectCountry = (quitlineRegion: string): void => {
    setSelectedRegionCode(quitlineRegion);
    setIsChoosing(false);
    if (profile) void save.run({ quitlineRegion });
  };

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
      <ListRow
        icon="globe"
        title={t(country ? "help.changeCountry" : "help.chooseCountry")}
        detail={country?.label ?? t("help.chooseCountryHint")}
        aria-expanded={isChoosing}
        trailing={<Icon name={isChoosing ? "chevronUp" : "chevronDown"} />}
        onPress={() => setIsChoosing(!isChoosing)}
      />
      {isChoosing && (
        <ChipGroup label={t("help.country")} options={countries} value={regionCode} onSelect={selectCountry} />
      )}
      {quitlines.length === 0 && <Text variant="detail">{t("help.noQuitline")}</Text>}
      <ErrorMessage message={dial.error ?? save.error} />
    </>
  );
}
