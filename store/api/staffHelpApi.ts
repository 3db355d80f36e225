import type { EndpointInput, EndpointResponse } from '@/domain/api/endpoint';
import { staffHelpEndpoints } from '@/domain/api/help';
import { baseApi, createQueryFn, CURSOR_PAGINATION } from './baseApi';

type InboxEndpoint = typeof staffHelpEndpoints.list;
export type InboxFilters = Omit<EndpointInput<InboxEndpoint>['query'], 'cursor'>;

const staffHelpApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listInbox: build.infiniteQuery<EndpointResponse<InboxEndpoint>, InboxFilters, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: ({ queryArg, pageParam }, api) =>
        createQueryFn(staffHelpEndpoints.list)(
          { query: { ...queryArg, cursor: pageParam ?? undefined } },
          api,
        ),
      providesTags: ['StaffHelp'],
    }),
    getInboxRequest: build.query({
      queryFn: createQueryFn(staffHelpEndpoints.get),
      providesTags: ['StaffHelp'],
    }),
    // Dropped as soon as its screen closes, because the teen may withdraw consent at any time.
    getSharedJob: build.query({
      queryFn: createQueryFn(staffHelpEndpoints.getSharedJob),
      keepUnusedDataFor: 0,
    }),
    listStaffMembers: build.query({ queryFn: createQueryFn(staffHelpEndpoints.listMembers) }),
    updateInboxRequest: build.mutation({
      queryFn: createQueryFn(staffHelpEndpoints.update),
      invalidatesTags: ['StaffHelp'],
    }),
    sendStaffReply: build.mutation({
      queryFn: createQueryFn(staffHelpEndpoints.reply),
      invalidatesTags: ['StaffHelp'],
    }),
    markInboxRead: build.mutation({
      queryFn: createQueryFn(staffHelpEndpoints.markRead),
      invalidatesTags: ['StaffHelp'],
    }),
  }),
});

export const {
  useListInboxInfiniteQuery,
  useGetInboxRequestQuery,
  useGetSharedJobQuery,
  useListStaffMembersQuery,
  useUpdateInboxRequestMutation,
  useSendStaffReplyMutation,
  useMarkInboxReadMutation,
} = staffHelpApi;
