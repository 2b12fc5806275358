export const reservationErrors = {};
