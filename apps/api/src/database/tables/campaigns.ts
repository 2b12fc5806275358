export type CampaignTables = unknown;
