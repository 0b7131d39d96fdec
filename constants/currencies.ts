function toCodeSet(codes: string): ReadonlySet<string> {
  return new Set(codes.split(" "));
}

/** Currencies without a minor unit, or whose minor unit is out of use. */
const ZERO_DECIMAL_CODES = toCodeSet(
  "AFN ALL BIF CLP COP DJF GNF HUF IDR IQD IRR ISK JPY KMF KPW KRW LAK LBP MGA MMK PKR PYG RWF SLL SOS SYP UGX VND " +
    "VUV XAF XOF XPF YER"
);

const THREE_DECIMAL_CODES = toCodeSet("BHD JOD KWD LYD OMR TND");

/** Two-decimal currencies of which one unit is worth under about US$0.02. All zero-decimal currencies are too. */
const HIGH_DENOMINATION_CODES = toCodeSet(
  "AMD AOA ARS BDT BTN CDF CRC CUP CVE DOP DZD EGP ETB GMD GYD HTG INR JMD KES KGS KHR KZT LKR LRD MKD MNT MWK MZN " +
    "NGN NPR PHP RSD RUB SDG SSP TZS UZS VED VES ZWL"
);

export function getCurrencyDigits(currency: string): number {
  if (ZERO_DECIMAL_CODES.has(currency)) return 0;
  return THREE_DECIMAL_CODES.has(currency) ? 3 : 2;
}

export function isHighDenomination(currency: string): boolean {
  return ZERO_DECIMAL_CODES.has(currency) || HIGH_DENOMINATION_CODES.has(currency);
}
