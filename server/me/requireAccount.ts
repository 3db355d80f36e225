import { ApiError } from '@/server/http/apiError';

/** `row` is the result of a query for the caller's account, which another phone may have deleted. */
export function requireAccount<Row>(row: Row | null | undefined): Row {
  if (!row) {
    throw new ApiError('account_deleted', 'The account has been deleted');
  }
  return row;
}
