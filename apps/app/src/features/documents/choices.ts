import { CATEGORY_NAMES, type DocumentCategory, londonDate, recentTaxYears } from '@portal/domain';
import type { Option } from '@/ui/chips';

/** HMRC can ask for records from six years back. */
const YEARS_OFFERED = 8;

export function taxYearOptions(): Option<string>[] {
  return recentTaxYears(londonDate(new Date()), YEARS_OFFERED).map((value) => ({ value, label: value }));
}

export function categoryOptions(categories: readonly DocumentCategory[]): Option<DocumentCategory>[] {
  return categories.map((value) => ({ value, label: CATEGORY_NAMES[value] }));
}
