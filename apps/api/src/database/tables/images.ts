import type { Instant } from '@mohur/contract';
import type { Generated } from 'kysely';

export interface ImageTables {
  images: {
    id: Generated<string>;
    businessId: string;
    display: Buffer;
    thumbnail: Buffer;
    createdAt: Instant;
  };
}
