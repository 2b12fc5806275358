export const business = { title: 'business' };
