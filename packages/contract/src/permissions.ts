export const roles = ['owner', 'manager', 'staff'] as const;
export type Role = (typeof roles)[number];

const everyone: Role[] = ['owner', 'manager', 'staff'];
const leads: Role[] = ['owner', 'manager'];
const owners: Role[] = ['owner'];

/** Who may do what. Branch scope is checked on top of this, by each service. */
export const permissions = {
  'account.manage': everyone,
  'activity.view': owners,
  'analytics.view': leads,
  'branches.manage': owners,
  'branches.view': everyone,
  'business.manage': owners,
  'business.view': everyone,
  'campaigns.manage': leads,
  'cards.serve': everyone,
  'cards.undoAny': leads,
  'exports.run': leads,
  'feedback.view': leads,
  'forms.manage': owners,
  'groups.manage': leads,
  'images.upload': leads,
  'imports.run': owners,
  'menu.manage': leads,
  'menu.view': everyone,
  'ordering.manage': leads,
  'orders.serve': everyone,
  'programs.manage': leads,
  'programs.view': everyone,
  'reservations.serve': everyone,
  'resources.manage': leads,
  'subscription.view': owners,
  'team.manage': owners,
};
export type Permission = keyof typeof permissions;

export function can(role: Role, permission: Permission): boolean {
  return permissions[permission].includes(role);
}

/** Something that runs at several branches may be changed only by a member who has all of them. */
export function coversBranches(member: { branchIds: string[] }, branchIds: string[]): boolean {
  return branchIds.every((branchId) => member.branchIds.includes(branchId));
}
