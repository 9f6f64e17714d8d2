import { MAX_FILTER_COUNT } from '../../database/caseListPage';

export function formatFilterCount(count: number): string {
  return count > MAX_FILTER_COUNT ? `${MAX_FILTER_COUNT}+` : String(count);
}

export function formatFilterLabel(label: string, count: number | undefined): string {
  return count === undefined ? label : `${label} ${formatFilterCount(count)}`;
}
