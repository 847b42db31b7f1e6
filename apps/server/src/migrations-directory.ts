import { fileURLToPath } from 'node:url';

// This module is directly in src/ so that the path also resolves from the bundle in dist/.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
