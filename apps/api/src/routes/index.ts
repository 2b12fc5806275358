import type { Context } from '../context';
import type { Api } from '../http/api';
import { authRoutes } from './auth';
import { cardRoutes } from './cards';
import { customerRoutes } from './customers';
import { homeRoutes } from './home';
import { imageRoutes } from './images';
import { mailedLinkRoutes } from './mailed-links';
import { platformRoutes } from './platform';
import { programRoutes } from './programs';
import { rewardRoutes } from './rewards';
import { stampRoutes } from './stamps';
import { systemRoutes } from './system';

export function registerRoutes(api: Api, context: Context) {
  authRoutes(api, context);
  cardRoutes(api, context);
  customerRoutes(api, context);
  homeRoutes(api, context);
  imageRoutes(api, context);
  mailedLinkRoutes(api);
  platformRoutes(api, context);
  programRoutes(api, context);
  rewardRoutes(api, context);
  stampRoutes(api, context);
  systemRoutes(api, context);
}
