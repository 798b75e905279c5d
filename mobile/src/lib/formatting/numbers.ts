const INTEGER_FORMAT = new Intl.NumberFormat('en-GB');

/** `12,000`, with a typographic minus sign for a negative `value`. */
export function formatNumber(value: number): string {
  return INTEGER_FORMAT.format(value).replace('-', '−');
}

/** `PKR 12,000` */
export function formatMoney(amount: number): string {
  return `PKR ${formatNumber(amount)}`;
}

/** `PKR 1,500`, or `Free` for zero. */
export function formatFee(amount: number): string {
  return amount === 0 ? 'Free' : formatMoney(amount);
}

/** `12.4`. A plus handicap is stored as a negative number and shown as `+2`. */
export function formatHandicap(handicap: number): string {
  return handicap < 0 ? `+${-handicap}` : String(handicap);
}

/** `1 seat` or `2 seats`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** `+92 300 123 4567`, from E.164. Any other text is returned unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+92(\d{3})(\d{3})(\d{4})$/, '+92 $1 $2 $3');
}
