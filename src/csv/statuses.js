import { createWordMatcher } from './headerNames';
import { toKeyword } from './text';

const hasExcludedWord =
  createWordMatcher(`void voided cancelled canceled failed declined expired
  parked saved payout auszahlung storno storniert abgebrochen fehlgeschlagen abgelehnt annule annulee echec echoue
  echouee refuse refusee anulado anulada cancelado cancelada fallido fallida rechazado rechazada`);
const EXIT_KEYWORDS = ['out', 'exit', 'aus', 'ausgang', 'sortie', 'salida'];
const TRUE_KEYWORDS = [
  'true',
  'yes',
  'y',
  'x',
  '1',
  'wahr',
  'ja',
  'vrai',
  'oui',
  'verdadero',
  'si',
];
// "Refunded" is not among these: it marks the original sale.
const REFUND =
  /^(refund|return|(rück)?erstattung|retoure|remboursement|retour|reembolso|devolución)$/i;

/** Tells whether `value` in the column `header` marks a row that is no sale or no entry. */
export function isExcludedStatus(header, value) {
  const keyword = toKeyword(value);
  return (
    hasExcludedWord(value) ||
    EXIT_KEYWORDS.includes(keyword) ||
    (hasExcludedWord(header) && TRUE_KEYWORDS.includes(keyword))
  );
}

/** Some registers export a refund with a positive amount, and only its type tells it from a sale. */
export function isRefundType(value) {
  return REFUND.test(value);
}
