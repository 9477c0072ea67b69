// Unguessable values. The database keeps only their digests, so a backup signs nobody in.

import { hash, randomBytes } from 'node:crypto';

export const newSecret = () => randomBytes(32).toString('base64url');

/** Also PKCE's S256 transform. */
export const digestOf = (secret: string) => hash('sha256', secret, 'base64url');
