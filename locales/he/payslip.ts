import type { payslip as english } from '../en/payslip';
import type { HebrewTranslation } from '../translation';

export const payslip: HebrewTranslation<typeof english> = {};
