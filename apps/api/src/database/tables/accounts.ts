import type {
  ActivityAction,
  ActivityChange,
  ContentLanguage,
  Instant,
  LocalizedText,
  OpeningPeriod,
  Role,
  StaffMember,
  Subscription,
} from '@mohur/contract';
import type { Generated } from 'kysely';

export interface AccountTables {
  businesses: {
    id: Generated<string>;
    name: string;
    logoImageId: string | null;
    coverImageId: string | null;
    categories: Generated<string[]>;
    phone: string;
    email: string;
    website: string | null;
    country: string;
    currency: string;
    defaultLanguage: ContentLanguage;
    languages: ContentLanguage[];
    profileSaved: Generated<boolean>;
    setupDismissed: Generated<boolean>;
    active: Generated<boolean>;
    createdAt: Instant;
  };
  subscriptions: Subscription;
  branches: {
    id: Generated<string>;
    businessId: string;
    name: string;
    address: string;
    timezone: string;
    hours: Generated<OpeningPeriod[]>;
    openingNote: Generated<LocalizedText>;
    active: Generated<boolean>;
    createdAt: Instant;
  };
  staff: {
    id: Generated<string>;
    businessId: string;
    email: string;
    displayName: Generated<string>;
    role: Role;
    status: StaffMember['status'];
    passwordHash: string | null;
    deletedAt: Instant | null;
    createdAt: Instant;
  };
  staffBranches: { businessId: string; staffId: string; branchId: string };
  invitations: { id: Generated<string>; staffId: string; codeHash: string | null; expiresAt: Instant | null };
  passwordResets: { staffId: string; codeHash: string; expiresAt: Instant };
  sessions: {
    id: Generated<string>;
    staffId: string;
    tokenHash: string;
    previousTokenHash: string | null;
    expiresAt: Instant;
  };
  idempotencyKeys: {
    businessId: string;
    key: string;
    fingerprint: string;
    answer: Generated<unknown>;
    createdAt: Instant;
  };
  activity: {
    id: Generated<string>;
    businessId: string;
    staffId: string;
    action: ActivityAction;
    subject: string;
    subjectStaffId: string | null;
    changes: ActivityChange[];
    createdAt: Instant;
  };
}
