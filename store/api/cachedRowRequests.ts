import { libraryEndpoints, staffArticleEndpoints } from '@/domain/api/library';
import { rateEndpoints, staffRateEndpoints } from '@/domain/api/rates';
import type { Article, ArticleContent } from '@/domain/records/article';
import type { RateTable, StoredRateTable } from '@/domain/records/rateTable';
import { refreshArticles, refreshRateTables } from '../caches/cacheThunks';
import type { AppThunk } from '../types';
import { sendAuthorizedRequest } from './sendAuthorizedRequest';

/** The staff requests that edit one of the lists that phones cache. */
export interface RowRequests<Content, Row> {
  listRows: () => AppThunk<Promise<Row[]>>;
  createRow: (content: Content) => AppThunk<Promise<Row>>;
  updateRow: (row: Row, content: Content) => AppThunk<Promise<Row>>;
  deleteRow: (id: string) => AppThunk<Promise<unknown>>;
  refreshCache: () => AppThunk;
}

export const articleRequests: RowRequests<ArticleContent, Article> = {
  listRows: () => sendAuthorizedRequest(libraryEndpoints.list, {}),
  createRow: (body) => sendAuthorizedRequest(staffArticleEndpoints.create, { body }),
  updateRow: ({ id, version }, content) =>
    sendAuthorizedRequest(staffArticleEndpoints.update, {
      params: { id },
      body: { ...content, version },
    }),
  deleteRow: (id) => sendAuthorizedRequest(staffArticleEndpoints.delete, { params: { id } }),
  refreshCache: refreshArticles,
};

export const rateTableRequests: RowRequests<RateTable, StoredRateTable> = {
  listRows: () => sendAuthorizedRequest(rateEndpoints.list, {}),
  createRow: (body) => sendAuthorizedRequest(staffRateEndpoints.create, { body }),
  updateRow: ({ id, version }, content) =>
    sendAuthorizedRequest(staffRateEndpoints.update, {
      params: { id },
      body: { ...content, version },
    }),
  deleteRow: (id) => sendAuthorizedRequest(staffRateEndpoints.delete, { params: { id } }),
  refreshCache: refreshRateTables,
};
