import {
  changeMemberInput,
  idParams,
  inviteMemberInput,
  pageOf,
  teamMemberSchema,
  teamQuery,
} from '@mohur/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { changeMember, revokeMember } from '../services/staff/change';
import { inviteMember, resendInvitation } from '../services/staff/invite';
import { listTeam, readTeamMember } from '../services/staff/read';

export function staffRoutes(api: Api, context: Context) {
  api.get('/staff', {
    config: { permission: 'team.manage' },
    schema: { summary: 'List the team', querystring: teamQuery, response: { 200: pageOf(teamMemberSchema) } },
    handler: ({ member, query }) => listTeam(context, member, query),
  });

  api.post('/staff', {
    config: { permission: 'team.manage' },
    schema: {
      summary: 'Invite someone by email',
      body: inviteMemberInput,
      response: { 200: teamMemberSchema },
    },
    handler: ({ member, body }) => inviteMember(context, member, body),
  });

  api.get('/staff/:id', {
    config: { permission: 'team.manage' },
    schema: { summary: 'Read a team member', params: idParams, response: { 200: teamMemberSchema } },
    handler: ({ member, params }) => readTeamMember(context.database, member, params.id, context.clock()),
  });

  api.patch('/staff/:id', {
    config: { permission: 'team.manage' },
    schema: {
      summary: "Change a member's role or branches",
      params: idParams,
      body: changeMemberInput,
      response: { 200: teamMemberSchema },
    },
    handler: ({ member, params, body }) => changeMember(context, member, params.id, body),
  });

  api.post('/staff/:id/resend', {
    config: { permission: 'team.manage' },
    schema: {
      summary: 'Mail a new invitation, which voids the last',
      params: idParams,
      response: { 200: teamMemberSchema },
    },
    handler: ({ member, params }) => resendInvitation(context, member, params.id),
  });

  api.post('/staff/:id/revoke', {
    config: { permission: 'team.manage' },
    schema: { summary: "End a member's access", params: idParams, response: { 200: teamMemberSchema } },
    handler: ({ member, params }) => revokeMember(context, member, params.id),
  });
}
