import type { ActivityEntry } from '@mohur/contract';
import { useList } from './requests';

export const useActivity = () => useList<ActivityEntry>('/activity');
