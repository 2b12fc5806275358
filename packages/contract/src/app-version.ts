import { z } from 'zod';

export const appVersionHeader = 'x-app-version';

export const appVersion = z.string().regex(/^\d{1,4}\.\d{1,4}\.\d{1,4}$/, 'must be a version such as 1.4.0');
