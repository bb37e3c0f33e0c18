import {writeFile} from 'node:fs/promises';
import {generateOpenApiJson} from '../src/http/openApi.js';
import {routes} from '../src/routes.js';

await writeFile(
  new URL('../openapi.json', import.meta.url),
  generateOpenApiJson(routes),
);
