export const groupErrors = {};
