export const setup = ``;
