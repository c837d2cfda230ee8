import { writeFile } from 'node:fs/promises';
import { describeApi, OPENAPI_FILE } from './openapi';

await writeFile(OPENAPI_FILE, describeApi());
