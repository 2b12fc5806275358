import type { ResourceType } from '@mohur/contract';
import type { IconName } from '../ui';

export const resourceIcons: Record<ResourceType, IconName> = {
  table: 'restaurant-outline',
  room: 'bed-outline',
  service: 'sparkles-outline',
};
