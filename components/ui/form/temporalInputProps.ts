export interface TemporalInputProps {
  mode: "date" | "time";
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, by `mode`. A browser reports an incomplete entry as "". */
  value: string;
  onChange(value: string): void;
}
