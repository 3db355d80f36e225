import { helpEndpoints } from '@/domain/api/help';
import { baseApi, createQueryFn } from './baseApi';

export const helpApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listHelpRequests: build.query({
      queryFn: createQueryFn(helpEndpoints.list),
      providesTags: ['Help'],
    }),
    createHelpRequest: build.mutation({
      queryFn: createQueryFn(helpEndpoints.create),
      invalidatesTags: ['Help'],
    }),
    sendHelpReply: build.mutation({
      queryFn: createQueryFn(helpEndpoints.reply),
      invalidatesTags: ['Help'],
    }),
    setHelpConsent: build.mutation({
      queryFn: createQueryFn(helpEndpoints.setConsent),
      invalidatesTags: ['Help'],
    }),
    markHelpRead: build.mutation({
      queryFn: createQueryFn(helpEndpoints.markRead),
      invalidatesTags: ['Help'],
    }),
  }),
});

export const {
  useListHelpRequestsQuery,
  useSendHelpReplyMutation,
  useSetHelpConsentMutation,
  useMarkHelpReadMutation,
} = helpApi;
