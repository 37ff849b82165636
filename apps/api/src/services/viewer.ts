/** Whom a response is for. A Fastify request is one. */
export interface Viewer {
  viewerId: string;
  publicUrl: string;
}
