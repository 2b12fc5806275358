export const feedback = { title: 'feedback' };
