import { once } from 'node:events';
import { createServer } from 'node:net';

const DEFAULT_PORTS = { PORT: 3000, MAILBOX_PORT: 3001, METRO_PORT: 8081, PREVIEW_PORT: 8082 };
const LOOPBACK_ADDRESS = '127.0.0.1';
const MAX_PORT = 65_535;

export interface DevelopmentSettings {
  /** The API's listening address. */
  host: string;
  /** False when `HOST` keeps the API and Metro on loopback. */
  isOpenToNetwork: boolean;
  /** By the name of the variable that sets the port. */
  ports: typeof DEFAULT_PORTS;
}

function readPort(env: NodeJS.ProcessEnv, variableName: keyof typeof DEFAULT_PORTS): number {
  const port = Number(env[variableName] || DEFAULT_PORTS[variableName]);
  if (Number.isInteger(port) && port >= 1 && port <= MAX_PORT) return port;
  throw new Error(`${variableName}=${env[variableName]} is not a port number from 1 to ${MAX_PORT}.`);
}

export function readDevelopmentSettings(env: NodeJS.ProcessEnv): DevelopmentSettings {
  const host = env.HOST === 'localhost' ? LOOPBACK_ADDRESS : env.HOST || '0.0.0.0';
  return {
    host,
    isOpenToNetwork: host !== LOOPBACK_ADDRESS,
    ports: {
      PORT: readPort(env, 'PORT'),
      MAILBOX_PORT: readPort(env, 'MAILBOX_PORT'),
      METRO_PORT: readPort(env, 'METRO_PORT'),
      PREVIEW_PORT: readPort(env, 'PREVIEW_PORT'),
    },
  };
}

/** Fails before the slow start-up, with the name of the variable that selects another port. */
export async function assertPortsAreFree({ host, ports }: DevelopmentSettings): Promise<void> {
  for (const [variableName, port] of Object.entries(ports)) {
    const server = createServer().listen(port, host);
    await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EADDRINUSE') throw error;
      throw new Error(`Port ${port} is in use. Stop the program that uses it, or set ${variableName} to a free port.`);
    });
    await once(server.close(), 'close');
  }
}
