import { staffAdEndpoints } from '@/domain/api/ads';
import type { EndpointInput } from '@/domain/api/endpoint';
import type { Page } from '@/domain/api/pagination';
import { questionEndpoints, staffQuestionEndpoints } from '@/domain/api/questions';
import type { JobAd } from '@/domain/records/jobAd';
import { baseApi, createQueryFn, CURSOR_PAGINATION } from './baseApi';

type AdSearchFilters = Omit<EndpointInput<typeof staffAdEndpoints.search>['query'], 'cursor'>;

const staffBoardApi = baseApi.enhanceEndpoints({ addTagTypes: ['Questions'] }).injectEndpoints({
  endpoints: (build) => ({
    searchAds: build.infiniteQuery<Page<JobAd>, AdSearchFilters, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: ({ queryArg, pageParam }, api) =>
        createQueryFn(staffAdEndpoints.search)(
          { query: { ...queryArg, cursor: pageParam ?? undefined } },
          api,
        ),
      providesTags: ['StaffAds'],
    }),
    // An editor starts from its first result, so these two must not outlive their screens.
    getAd: build.query({ queryFn: createQueryFn(staffAdEndpoints.get), keepUnusedDataFor: 0 }),
    listQuestions: build.query({
      queryFn: createQueryFn(questionEndpoints.list),
      providesTags: ['Questions'],
      keepUnusedDataFor: 0,
    }),
    createAd: build.mutation({
      queryFn: createQueryFn(staffAdEndpoints.create),
      invalidatesTags: ['StaffAds'],
    }),
    updateAd: build.mutation({
      queryFn: createQueryFn(staffAdEndpoints.update),
      invalidatesTags: ['StaffAds'],
    }),
    replaceQuestions: build.mutation({
      queryFn: createQueryFn(staffQuestionEndpoints.replace),
      invalidatesTags: ['Questions'],
    }),
  }),
});

export const {
  useSearchAdsInfiniteQuery,
  useGetAdQuery,
  useLazyGetAdQuery,
  useListQuestionsQuery,
  useCreateAdMutation,
  useUpdateAdMutation,
  useReplaceQuestionsMutation,
} = staffBoardApi;
