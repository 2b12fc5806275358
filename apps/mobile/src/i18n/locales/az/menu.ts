export const menu = { title: 'menu' };
