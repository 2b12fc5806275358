import type { GroupRule, ListedGroup } from '@mohur/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroupWithRule } from '../../hooks/groups';
import { useActiveBranchIds, useMembership } from '../../hooks/membership';
import { valuesFrom, type TemplateName } from '../../lib/campaigns/templates';
import { QueryScreen } from '../ui';
import { CampaignForm } from './editor/CampaignForm';

interface Props {
  template: TemplateName;
  /** The one branch to start with, in place of them all. */
  branchId?: string;
}

function FilledForm({ template, branchId, group }: Props & { group?: ListedGroup }) {
  const { languages } = useMembership().business;
  const activeIds = useActiveBranchIds();
  const branchIds = branchId && activeIds.includes(branchId) ? [branchId] : activeIds;
  const [values] = useState(() => valuesFrom(template, { languages, branchIds, group }));
  return <CampaignForm values={values} />;
}

function FormForRule({ rule, ...props }: Props & { rule: GroupRule }) {
  const { t } = useTranslation();
  const name = t(rule.inactiveDays ? 'campaignIdeas.absentGroup' : 'campaignIdeas.regularsGroup');
  const query = useGroupWithRule({ name, rule });
  return (
    <QueryScreen title={t('campaigns.add')} query={query}>
      {(group) => <FilledForm {...props} group={group} />}
    </QueryScreen>
  );
}

/** The editor, filled in from a template. One with a `rule` first finds or makes that group. */
export function NewCampaign({ rule, ...props }: Props & { rule: GroupRule | null }) {
  return rule ? <FormForRule {...props} rule={rule} /> : <FilledForm {...props} />;
}
