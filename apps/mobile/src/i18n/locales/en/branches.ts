export const branches = { title: 'branches' };
