export const analytics = ``;
