import type { Context } from '../context';
import type { Api } from '../http/api';

export const importRoutes: (api: Api, context: Context) => void = () => undefined;
