import { z } from 'zod';
import { pageQuery } from './paging';
import { id, requiredText } from './values';

export const resourceErrors = {
  resource_label_taken: { status: 409, message: 'This branch already has one with that name.' },
  too_many_resources: {
    status: 409,
    message: 'A branch can have up to {{limit}} tables, rooms and services.',
  },
};

export const resourceTypes = ['table', 'room', 'service'] as const;
export type ResourceType = (typeof resourceTypes)[number];

export const mostResources = 300;
export const longestResourceLabel = 40;
export const partySizeRange = { min: 1, max: 500 };

export const resourceFields = z.object({
  type: z.enum(resourceTypes),
  label: requiredText(longestResourceLabel),
  capacity: z.int().min(partySizeRange.min).max(partySizeRange.max),
});
export type ResourceFields = z.infer<typeof resourceFields>;

export const createResourceInput = resourceFields.extend({ branchId: id });
export type CreateResourceInput = z.infer<typeof createResourceInput>;

export const updateResourceInput = resourceFields.partial();
export type UpdateResourceInput = z.infer<typeof updateResourceInput>;

export const resourceSchema = createResourceInput.extend({ id });
export type Resource = z.infer<typeof resourceSchema>;

export const resourcesQuery = pageQuery.extend({ branchId: id });
export type ResourcesQuery = z.infer<typeof resourcesQuery>;

/** Labels that differ only in case or spacing name the same thing: "t1 " is "T1". */
export function labelKeyOf(label: string): string {
  return label.normalize('NFC').trim().replace(/\s+/g, ' ').replace(/[İı]/g, 'i').toLowerCase();
}
