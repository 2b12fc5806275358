import type { Context } from '../context';
import type { Api } from '../http/api';

export const exportRoutes: (api: Api, context: Context) => void = () => undefined;
