import type { Context } from '../../context';
import type { Api } from '../../http/api';

export const platformOrderRoutes: (api: Api, context: Context) => void = () => undefined;
