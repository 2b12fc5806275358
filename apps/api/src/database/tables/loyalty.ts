import type { CardStatus, Instant, ProgramStatus, RewardStatus } from '@mohur/contract';
import type { Generated } from 'kysely';

export interface LoyaltyTables {
  programs: {
    id: Generated<string>;
    businessId: string;
    name: string;
    terms: Generated<string>;
    stampsRequired: number;
    rewardText: string;
    rewardValidityDays: Generated<number>;
    status: Generated<ProgramStatus>;
    createdAt: Instant;
  };
  programBranches: { businessId: string; programId: string; branchId: string };
  customers: {
    id: Generated<string>;
    businessId: string;
    externalId: string | null;
    displayName: string;
    phone: string | null;
    language: string;
    pushToken: string | null;
    pushOptOut: Generated<boolean>;
    searchText: string;
    /** Brought from another system, and so not a new customer. */
    imported: Generated<boolean>;
    createdAt: Instant;
    erasedAt: Instant | null;
  };
  cards: {
    id: Generated<string>;
    businessId: string;
    programId: string;
    customerId: string;
    joinedBranchId: string | null;
    joinedByStaffId: string | null;
    cardToken: string;
    stamps: Generated<number>;
    /** Those on the card and those spent on rewards. */
    stampsCollected: Generated<number>;
    /** Where it has been stamped or had a reward redeemed, in the order of its first visit to each. */
    servedBranchIds: Generated<string[]>;
    status: Generated<CardStatus>;
    lastStampAt: Instant | null;
    lastVisitAt: Instant;
    createdAt: Instant;
  };
  stamps: {
    id: Generated<string>;
    businessId: string;
    cardId: string;
    branchId: string;
    staffId: string;
    count: number;
    /** The part of `count` that the campaign gave. */
    bonusCount: Generated<number>;
    campaignId: string | null;
    stampsBefore: number;
    stampsAfter: number;
    statusBefore: CardStatus;
    createdAt: Instant;
    undoneAt: Instant | null;
  };
  rewards: {
    id: Generated<string>;
    businessId: string;
    cardId: string;
    customerId: string;
    programId: string;
    /** Null when a lowered target issued the reward. */
    stampId: string | null;
    rewardText: string;
    stampsSpent: number;
    /** Null when the card had never been to a branch. */
    earnedBranchId: string | null;
    status: Generated<RewardStatus>;
    issuedAt: Instant;
    expiresAt: Instant | null;
    usedAt: Instant | null;
    usedBranchId: string | null;
    usedByStaffId: string | null;
  };
  undoneRedemptions: {
    id: Generated<string>;
    businessId: string;
    cardId: string;
    branchId: string;
    staffId: string;
    rewardText: string;
    usedAt: Instant;
  };
}
