import swagger from '@fastify/swagger';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import { errorResponseSchema } from '@/domain/api/errors';
import { articleSchema } from '@/domain/records/article';
import { dateSchema, idSchema, timestampSchema } from '@/domain/records/fields';
import { helpRequestSchema, staffHelpRequestSchema } from '@/domain/records/helpRequest';
import { jobAdSchema } from '@/domain/records/jobAd';
import { leaveSchema } from '@/domain/records/leave';
import { monthCheckSchema } from '@/domain/records/monthCheck';
import { storedRateTableSchema } from '@/domain/records/rateTable';
import { settlementSchema } from '@/domain/records/settlement';
import { shiftSchema } from '@/domain/records/shift';
import { tombstoneSchema } from '@/domain/records/syncMetadata';
import { userSchema } from '@/domain/records/user';
import { workplaceSchema } from '@/domain/records/workplace';
import { description, version } from '@/package.json';
import { PUBLIC_URLS } from '@/server/auth/accessControl';
import { createApp } from '@/server/http/createApp';
import { registerRoutes } from '@/server/registerRoutes';
import { createServerContext } from '@/server/serverContext';
import { parseSettings } from '@/server/settings';

/** Registering routes needs valid settings, but opens no connection. */
const PLACEHOLDER_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/unused',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'unused@example.org',
  AUTH_SECRET: 'unused'.repeat(6),
};

const COMPONENT_SCHEMAS = {
  Article: articleSchema,
  Date: dateSchema,
  Error: errorResponseSchema,
  HelpRequest: helpRequestSchema,
  Id: idSchema,
  JobAd: jobAdSchema,
  Leave: leaveSchema,
  MonthCheck: monthCheckSchema,
  RateTable: storedRateTableSchema,
  Settlement: settlementSchema,
  Shift: shiftSchema,
  StaffHelpRequest: staffHelpRequestSchema,
  Timestamp: timestampSchema,
  Tombstone: tombstoneSchema,
  User: userSchema,
  Workplace: workplaceSchema,
};

/** Describes the server's own route table, so the document cannot list a route that it lacks. */
export async function buildOpenApiDocument(): Promise<object> {
  const schemaRegistry = z.registry<{ id?: string }>();
  for (const [id, schema] of Object.entries(COMPONENT_SCHEMAS)) {
    schemaRegistry.add(schema, { id });
  }
  const transformRoute = createJsonSchemaTransform({ schemaRegistry });

  const settings = parseSettings(PLACEHOLDER_ENVIRONMENT);
  const app = createApp(settings);
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Shiftworth API', description, version },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
    transform(route) {
      const { schema, url } = transformRoute(route);
      const security = PUBLIC_URLS.includes(url) ? [] : [{ bearerToken: [] }];
      return { url, schema: { ...schema, security } };
    },
  });
  app.register(registerRoutes, createServerContext(settings));
  await app.ready();
  return app.swagger();
}
