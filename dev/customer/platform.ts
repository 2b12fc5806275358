import { randomUUID } from 'node:crypto';
import type { Customer } from '@mohur/contract';
import axios from 'axios';
import { demoBusinessId } from '../demo/business';
import { devPlatformKey } from '../secrets';

export interface Command {
  name: string;
  /** The arguments that it takes, and what it does. */
  help: string;
  run(customer: Customer, commandArguments: string[]): Promise<void>;
}

const http = axios.create({
  baseURL: `http://127.0.0.1:${process.env.PORT ?? 4000}/platform/businesses/${demoBusinessId}`,
  headers: { authorization: `Bearer ${devPlatformKey}` },
  proxy: false,
});

/** The demo business, reached the way the customer app's servers reach it. */
export const platform = {
  get: async <Answer>(path: string, params?: object) => (await http.get<Answer>(path, { params })).data,
  post: async <Answer>(path: string, body: object) =>
    (await http.post<Answer>(path, body, { headers: { 'idempotency-key': randomUUID() } })).data,
};
