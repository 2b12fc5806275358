export const reservations = { title: 'reservations' };
