import type { FastifyInstance } from 'fastify';
import { questionEndpoints, staffQuestionEndpoints } from '@/domain/api/questions';
import { addRoute } from '@/server/http/addRoute';
import type { ServerContext } from '@/server/serverContext';
import { listQuestions, replaceQuestions } from './questionQueries';

export function addQuestionRoutes(app: FastifyInstance, { db }: ServerContext): void {
  addRoute(app, questionEndpoints.list, () => listQuestions(db));
}

export function addStaffQuestionRoutes(app: FastifyInstance, { db }: ServerContext): void {
  addRoute(app, staffQuestionEndpoints.replace, ({ params, body }) =>
    replaceQuestions(db, params.language, body.texts, body.previousTexts),
  );
}
