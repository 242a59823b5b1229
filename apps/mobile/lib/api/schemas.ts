import type { components } from './generated';

/** The server's request and response types, generated from its OpenAPI file. */
export type Schemas = components['schemas'];
