export const analytics = { title: 'analytics' };
