import { and, desc, eq, ilike, or, type SQL, sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { staffAdEndpoints } from '@/domain/api/ads';
import type { Page } from '@/domain/api/pagination';
import type { JobAd, JobAdContent } from '@/domain/records/jobAd';
import { NOW } from '@/server/db/columns';
import type { Executor } from '@/server/db/database';
import { filterByVersion, throwUpdateFailure } from '@/server/db/optimisticLock';
import { createPage, filterAfterCursor, PAGE_QUERY_LIMIT } from '@/server/db/pagination';
import { ApiError } from '@/server/http/apiError';
import { normalizePhone } from '@/server/messaging/contacts';
import { adColumns, jobAds } from './tables';

type SearchQuery = z.output<typeof staffAdEndpoints.search.query>;

function filterByText(search: string, searchCity: string | undefined): SQL | undefined {
  const pattern = `%${search.replace(/[\\%_]/g, '\\$&')}%`;
  return or(
    ...[jobAds.title, jobAds.employer, jobAds.city].map((column) => ilike(column, pattern)),
    searchCity ? eq(jobAds.city, searchCity) : undefined,
  );
}

export async function searchAds(
  db: Executor,
  { search, searchCity, status, cursor }: SearchQuery,
): Promise<Page<JobAd>> {
  const rows = await db
    .select({ ad: adColumns, createdAt: jobAds.createdAt })
    .from(jobAds)
    .where(
      and(
        search ? filterByText(search, searchCity) : undefined,
        status && eq(jobAds.status, status),
        filterAfterCursor(jobAds.createdAt, jobAds.id, cursor),
      ),
    )
    .orderBy(desc(jobAds.createdAt), desc(jobAds.id))
    .limit(PAGE_QUERY_LIMIT);
  const { items, nextCursor } = createPage(rows, (row) => [row.createdAt, row.ad.id]);
  return { items: items.map((row) => row.ad), nextCursor };
}

export async function getAd(db: Executor, id: string): Promise<JobAd> {
  const [ad] = await db.select(adColumns).from(jobAds).where(eq(jobAds.id, id));
  if (!ad) {
    throw new ApiError('not_found', 'No ad has this id');
  }
  return ad;
}

export async function createAd(
  db: Executor,
  content: JobAdContent & { id?: string },
): Promise<JobAd> {
  const values = {
    ...content,
    contactPhone: normalizePhone(content.contactPhone),
    publishedAt: content.status === 'published' ? NOW : null,
  };
  const [ad] = await db
    .insert(jobAds)
    .values(values)
    .onConflictDoUpdate({
      target: jobAds.id,
      set: { ...values, version: sql`${jobAds.version} + 1` },
    })
    .returning(adColumns);
  return ad;
}

export async function updateAd(
  db: Executor,
  id: string,
  version: number,
  content: JobAdContent,
): Promise<JobAd> {
  // Editing an ad that is already published must not make it rank as newer.
  const publishedAt = sql`case when ${jobAds.status} = 'published' then ${jobAds.publishedAt} else ${NOW} end`;
  const [ad] = await db
    .update(jobAds)
    .set({
      ...content,
      contactPhone: normalizePhone(content.contactPhone),
      publishedAt: content.status === 'published' ? publishedAt : undefined,
      version: version + 1,
    })
    .where(filterByVersion(jobAds, id, version))
    .returning(adColumns);
  return ad ?? throwUpdateFailure(db, jobAds, id);
}
