import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';

export const syncMetadataSchema = z.object({
  id: idSchema,
  updatedAt: timestampSchema,
  /** New for each edit. Breaks `updatedAt` ties and matches a reply to its write. */
  writeId: idSchema,
  deleted: z.boolean().default(false),
});
export type SyncMetadata = z.infer<typeof syncMetadataSchema>;

export const liveMetadataShape = {
  ...syncMetadataSchema.shape,
  deleted: z.literal(false).default(false),
};

/** A deleted record. Parsing drops all content fields. */
export const tombstoneSchema = syncMetadataSchema.extend({ deleted: z.literal(true) });
export type Tombstone = z.infer<typeof tombstoneSchema>;

type WriteVersion = Pick<SyncMetadata, 'updatedAt' | 'writeId'>;

/** Last-write-wins order: the greater (`updatedAt`, `writeId`) is newer. */
export function isNewerWrite(candidate: WriteVersion, current: WriteVersion): boolean {
  return candidate.updatedAt === current.updatedAt
    ? candidate.writeId > current.writeId
    : candidate.updatedAt > current.updatedAt;
}
