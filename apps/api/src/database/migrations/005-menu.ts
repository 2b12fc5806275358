export const menu = ``;
