import { MISSING_VALUE } from '@/localization/numberFormats';

/** "Register 2" for a bare number; any other name stays as the till system spells it. */
export function describeRegister(register, t) {
  return /^\d+$/.test(register)
    ? t('transactions.numberedRegister', { register })
    : register || MISSING_VALUE;
}
