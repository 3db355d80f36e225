import type { HelpRequest } from '@/domain/records/helpRequest';
import { useListHelpRequestsQuery } from '@/store/api/helpApi';

/** Query options that pick up new replies while the app is in the foreground. */
export const REPLY_POLLING = { pollingInterval: 60_000, skipPollingIfUnfocused: true };

interface HelpRequests {
  /** Undefined until the first response. */
  requests: HelpRequest[] | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

export function useHelpRequests(): HelpRequests {
  const { data, error, isFetching, refetch } = useListHelpRequestsQuery({}, REPLY_POLLING);
  return { requests: data, error, isFetching, refetch };
}
