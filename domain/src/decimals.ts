/** A whole number of hundredths (or tenths, or thousandths) as decimal text: 125050 and 2 give "1250.50". */
export function decimalText(scaled: number, places: number): string {
  const digits = String(Math.abs(scaled)).padStart(places + 1, '0');
  const whole = digits.slice(0, digits.length - places);
  return `${scaled < 0 ? '-' : ''}${whole}${places > 0 ? `.${digits.slice(-places)}` : ''}`;
}

const COMMA_THOUSANDS = /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/;
const DOT_THOUSANDS = /^([1-9]\d{0,2}(?:\.\d{3})+),(\d*)$/;
const UNGROUPED = /^(\d*)(?:[.,](\d*))?$/;

/** Where three decimals are allowed, "1,500" could be a thousand times too much. */
export function isAmbiguous(text: string, places: number): boolean {
  return places >= 3 && /^[1-9]\d{0,2},\d{3}$/.test(text);
}

/**
 * A number as people type it ("$1,250", "1 250.5", "19,99"), as a whole number of its smallest unit: cents,
 * for two places. Null if it is no number, has more decimals than `places`, or can be read two ways.
 */
export function parseDecimal(typed: string, places: number): number | null {
  const signed = typed.normalize('NFKC').replace(/[\s$€£%]/g, '');
  const text = signed.replace(/^[-−]/, '');
  const [, whole = '', fraction = ''] =
    COMMA_THOUSANDS.exec(text) ?? DOT_THOUSANDS.exec(text) ?? UNGROUPED.exec(text) ?? [];
  if (whole + fraction === '' || fraction.length > places || isAmbiguous(text, places)) return null;
  const scaled = Number(whole.replace(/\D/g, '') + fraction.padEnd(places, '0'));
  if (!Number.isSafeInteger(scaled)) return null;
  return text === signed ? scaled : 0 - scaled;
}
