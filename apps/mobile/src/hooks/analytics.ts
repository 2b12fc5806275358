import type {
  Analytics,
  AnalyticsQuery,
  CustomerAnalytics,
  SalesAnalytics,
  TeamAnalytics,
} from '@mohur/contract';
import { useRecord } from './requests';

export const useAnalytics = (params: AnalyticsQuery) => useRecord<Analytics>('/analytics', { params });

export const useCustomerAnalytics = (params: AnalyticsQuery) =>
  useRecord<CustomerAnalytics>('/analytics/customers', { params });

export const useSalesAnalytics = (params: AnalyticsQuery) =>
  useRecord<SalesAnalytics>('/analytics/sales', { params });

export const useTeamAnalytics = (params: AnalyticsQuery) =>
  useRecord<TeamAnalytics>('/analytics/team', { params });
