import { z } from 'zod';
import { customerSchema } from './customers';
import { id, idList, instant, requiredText } from './values';

export const groupErrors = {
  group_in_use: { status: 409, message: "A campaign uses this group, so it can't be deleted." },
  group_rule_and_picks: { status: 422, message: 'A group has either rules or picked customers, not both.' },
};

export const mostPickedCustomers = 1000;

const minStamps = z.int().min(0).max(100_000);
const inactiveDays = z.int().min(1).max(3650);

/** Every condition that is set must hold. */
export const groupRule = z.object({
  branchId: id.nullish(),
  minStamps: minStamps.nullish(),
  inactiveDays: inactiveDays.nullish(),
});
export type GroupRule = z.infer<typeof groupRule>;

const conditionsOf = (rule: GroupRule): GroupRule =>
  Object.fromEntries(Object.entries(rule).filter(([, value]) => value));

export const groupRuleQuery = z.object({
  branchId: id.optional(),
  minStamps: z.coerce.number().pipe(minStamps).optional(),
  inactiveDays: z.coerce.number().pipe(inactiveDays).optional(),
});

export const ruleGroupInput = z.object({ name: requiredText(80), rule: groupRule.overwrite(conditionsOf) });
export type RuleGroupInput = z.infer<typeof ruleGroupInput>;

export const createGroupInput = ruleGroupInput.extend({
  rule: ruleGroupInput.shape.rule.nullish(),
  customerIds: idList(mostPickedCustomers).nullish(),
});
export type CreateGroupInput = z.infer<typeof createGroupInput>;

export const updateGroupInput = createGroupInput.partial();
export type UpdateGroupInput = z.infer<typeof updateGroupInput>;

/** Exactly one of `rule` and `customerIds` is null. */
export const listedGroupSchema = z.object({
  id,
  businessId: id,
  name: z.string(),
  rule: groupRule.nullable(),
  customerIds: z.array(id).nullable(),
  /** The branch in its rule and those of the campaigns that use it. Changing it takes them all. */
  branchIds: z.array(id),
  campaignCount: z.int(),
  createdAt: instant,
});
export type ListedGroup = z.infer<typeof listedGroupSchema>;

/** Among the member's own customers. `customers` holds all who were picked, or a few who match a rule. */
export const groupMembersSchema = z.object({ count: z.int(), customers: z.array(customerSchema) });
export type GroupMembers = z.infer<typeof groupMembersSchema>;

export const groupSchema = listedGroupSchema.extend({ members: groupMembersSchema });
export type Group = z.infer<typeof groupSchema>;
