export const devPlatformKey = 'platform-key-for-development-only';
export const devJwtSecret = 'token-secret-for-development-only';
