export const reservations = ``;
