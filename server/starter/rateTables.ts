import { rateTableSchema } from '@/domain/records/rateTable';
import rateTables from './rate-tables.json';

export const STARTER_RATE_TABLES = rateTableSchema.array().parse(rateTables);
