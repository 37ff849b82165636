import type { FastifyReply, FastifyRequest } from 'fastify';

/** A method and path, such as `'GET /v1/spots/:spotId'` as the route declares it, or a pattern for the actual URL. */
export type RouteMatcher = string | RegExp;

type Fault = (reply: FastifyReply) => Promise<unknown>;

function matchesRoute(matcher: RouteMatcher, { method, url, routeOptions }: FastifyRequest): boolean {
  return typeof matcher === 'string' ? matcher === `${method} ${routeOptions.url}` : matcher.test(`${method} ${url}`);
}

/** Injects faults in the server, because Playwright's request interception disables the browser's HTTP cache. */
export function createApiFaults() {
  const routeFaults = new Set<{ matcher: RouteMatcher; fault: Fault }>();
  const heldReplies = new Set<FastifyReply>();
  let isReachable = true;

  function addRouteFault(matcher: RouteMatcher, fault: Fault): () => void {
    const routeFault = { matcher, fault };
    routeFaults.add(routeFault);
    return () => routeFaults.delete(routeFault);
  }

  return {
    /** An `onRequest` hook. It affects only the browser: a test's own requests have no `Origin` header. */
    async injectFault(request: FastifyRequest, reply: FastifyReply) {
      if (!request.headers.origin) return;
      if (!isReachable) {
        reply.hijack();
        request.socket.destroy();
        return;
      }
      await [...routeFaults].findLast(({ matcher }) => matchesRoute(matcher, request))?.fault(reply);
    },

    setReachable(value: boolean) {
      isReachable = value;
    },

    getHeldRequestCount: () => heldReplies.size,

    /** Leaves matching requests unanswered until the returned function is called. */
    holdRoute(matcher: RouteMatcher): () => void {
      let releaseRequests: () => void;
      const released = new Promise<void>((resolve) => (releaseRequests = resolve));
      const removeFault = addRouteFault(matcher, (reply) => {
        heldReplies.add(reply);
        reply.raw.on('close', () => heldReplies.delete(reply));
        return released;
      });
      return () => {
        removeFault();
        releaseRequests();
      };
    },

    /** Answers matching requests with an error until the returned function is called. */
    failRoute(matcher: RouteMatcher, { status = 500, code = 'internal_error', message = 'Injected failure' } = {}) {
      return addRouteFault(matcher, async (reply) => reply.code(status).send({ code, message }));
    },
  };
}

export type ApiFaults = ReturnType<typeof createApiFaults>;
