import { matchHeader } from './headerNames';

// Files of both kinds have columns with these names.
const AMBIGUOUS_NAMES = new Set(
  `id total gesamt summe value wert valeur valor count counts anzahl customers kunden clients
  clientes people persons personen personnes personas`.split(/\s+/),
);

/**
 * @param {string[]} headers
 * @returns {'traffic' | 'pos' | null} Null if the headers fit both kinds or neither.
 */
export function detectKind(headers) {
  const hasColumn = field =>
    headers.some(header => {
      const name = matchHeader(header, field);
      return name !== undefined && !AMBIGUOUS_NAMES.has(name);
    });
  const hasReceipts = hasColumn('receiptNo');
  if (hasReceipts === hasColumn('visitorsIn')) {
    return null;
  }
  return hasReceipts ? 'pos' : 'traffic';
}
