// Writes the app's API types from the OpenAPI document. No request here reaches the database.
import { mkdir, writeFile } from 'node:fs/promises';
import openapiTS, { astToString } from 'openapi-typescript';
import pg from 'pg';
import { createDatabase } from '../src/database/database';
import { createServer } from '../src/server';
import { createFakeDependencies } from './fakes/fakeDependencies';

const OUTPUT_DIRECTORY_URL = new URL('../../mobile/src/api/', import.meta.url);

const server = createServer(createFakeDependencies(createDatabase(new pg.Pool()), 'unused'));
const response = await server.inject('/openapi.json');
await server.close();

const types = await openapiTS(response.body, { defaultNonNullable: false });
await mkdir(OUTPUT_DIRECTORY_URL, { recursive: true });
await writeFile(new URL('schema.d.ts', OUTPUT_DIRECTORY_URL), astToString(types));
