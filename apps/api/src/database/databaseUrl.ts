import path from 'node:path';
import dotenv from 'dotenv';

const ENV_FILE_PATH = path.join(import.meta.dirname, '../../../../.env');

/** Adds the variables of the repository's `.env` file that the environment does not set. */
export function loadEnvFile(): void {
  dotenv.config({ path: ENV_FILE_PATH, quiet: true });
}

/** Returns `DATABASE_URL`, or ends the process with one line that says what to set. */
export function requireDatabaseUrl(): string {
  loadEnvFile();
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) {
    console.error('Set DATABASE_URL, in the environment or in .env, to your PostgreSQL address (see .env.example).');
    process.exit(1);
  }
  return databaseUrl;
}
