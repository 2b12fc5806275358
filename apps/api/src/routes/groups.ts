import type { Context } from '../context';
import type { Api } from '../http/api';

export const groupRoutes: (api: Api, context: Context) => void = () => undefined;
