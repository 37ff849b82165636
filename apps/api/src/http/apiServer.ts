import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { CronItem, TaskList } from 'graphile-worker';
import type { ApiDependencies } from '../dependencies';

export type ApiServer = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** What a directory in `features/` contributes to the API. */
export interface ApiFeature {
  registerRoutes?: (server: ApiServer, dependencies: ApiDependencies) => void;
  /** Job handlers by task name. A job can run more than once, so each handler is idempotent. */
  createTasks?: (dependencies: ApiDependencies) => TaskList;
  /** Schedules of recurring tasks, in UTC. */
  cronItems?: CronItem[];
  /** Tasks that also run at each start, to do the work that was due while no instance ran. */
  startupTaskNames?: string[];
}
