export const feedback = ``;
