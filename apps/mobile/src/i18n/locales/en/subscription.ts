export const subscription = { title: 'subscription' };
