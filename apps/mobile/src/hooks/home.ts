import type { Today } from '@mohur/contract';
import { useRecord } from './requests';

export const useToday = (branchId: string) => useRecord<Today>('/home', { params: { branchId } });
