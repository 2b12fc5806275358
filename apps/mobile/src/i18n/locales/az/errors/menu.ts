export const menuErrors = {};
