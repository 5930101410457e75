import { writeFileSync } from 'node:fs';

import { buildOpenApiDocument, DOCUMENT_PATH } from './document';

// Unindented, so that Prettier, which `npm run openapi` runs next, keeps short objects on one line.
writeFileSync(DOCUMENT_PATH, JSON.stringify(buildOpenApiDocument()));
