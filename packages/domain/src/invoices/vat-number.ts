/** "GB 123 4567 82", from the stored digits. */
export function formatVatNumber(digits: string): string {
  return `GB ${digits.replace(/^(\d{3})(\d{4})(\d{2})/, '$1 $2 $3 ').trim()}`;
}
