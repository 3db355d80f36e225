import type { Account } from '@/dev/samples/accounts';
import { libraryEndpoints } from '@/domain/api/library';
import { staffRateEndpoints } from '@/domain/api/rates';
import { STARTER_RATE_TABLES } from '@/server/starter/rateTables';

export async function findArticle(account: Account, topic: string, language = 'en') {
  const articles = await account.sendRequest(libraryEndpoints.list, {});
  return articles.find((article) => article.topic === topic && article.language === language);
}

/** Adds a table with the minimum wage `hourly` for all ages. */
export function addRateTable(staff: Account, validFrom: string, hourly: number) {
  return staff.sendRequest(staffRateEndpoints.create, {
    body: { ...STARTER_RATE_TABLES.at(-1), validFrom, youthMinWageByAge: [{ age: 13, hourly }] },
  });
}
