export const demoPassword = 'armudu-stekan';

export const demoLogins = {
  owner: { email: 'owner@example.com', purpose: 'owner of all three branches' },
  manager: { email: 'manager@example.com', purpose: 'manager of two branches' },
  staff: { email: 'staff@example.com', purpose: 'staff at one branch' },
  inactive: { email: 'inactive@example.com', purpose: 'no active business' },
};
