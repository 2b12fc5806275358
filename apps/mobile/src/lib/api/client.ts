import type { Tokens } from '@mohur/contract';
import axios, { type AxiosError } from 'axios';
import { useConnection } from '../../stores/offline';
import { currentTokens, endSession, keepTokens } from '../session';
import { isRefusedWith, isUnreachable, refusalOf } from './failures';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** A 401 to this request is final. */
    skipsRefresh?: boolean;
  }
}

export const http = axios.create({ timeout: 15_000 });

// Megabytes over a café's connection need longer than other requests.
const uploadTimeout = 120_000;

export const api = {
  get: async <Answer>(path: string, params?: object, signal?: AbortSignal) =>
    (await http.get<Answer>(path, { params, signal })).data,
  post: async <Answer>(path: string, body: object = {}, key?: string) =>
    (await http.post<Answer>(path, body, { headers: { 'Idempotency-Key': key } })).data,
  put: async <Answer>(path: string, body: object) => (await http.put<Answer>(path, body)).data,
  patch: async <Answer>(path: string, body: object) => (await http.patch<Answer>(path, body)).data,
  async upload<Answer>(path: string, form: FormData, onProgress: (share: number) => void, key?: string) {
    const response = await http.post<Answer>(path, form, {
      headers: { 'Content-Type': 'multipart/form-data', 'Idempotency-Key': key },
      timeout: uploadTimeout,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    });
    return response.data;
  },
  delete: async (path: string, params?: object) => void (await http.delete(path, { params })),
};

const authorizationFor = (tokens: Tokens) => `Bearer ${tokens.accessToken}`;

export interface Download {
  url: string;
  headers: Record<string, string>;
}

/** For a file that the phone saves straight to disk, and so fetches without the interceptors below. */
export async function prepareDownload(path: string, params: object): Promise<Download> {
  // An ordinary request first, which renews an expired token.
  const { config } = await http.get('/me');
  return {
    url: http.getUri({ url: path, params }),
    headers: { Authorization: String(config.headers.Authorization) },
  };
}

async function refreshTokens(tokens: Tokens) {
  try {
    const { refreshToken } = tokens;
    const response = await http.post<Tokens>('/auth/refresh', { refreshToken }, { skipsRefresh: true });
    if (currentTokens() === tokens) await keepTokens(response.data);
  } catch (error) {
    // Only the server's word ends a session. Without an answer the token is still good.
    if (isRefusedWith(error, 'not_signed_in') && currentTokens() === tokens) await endSession('expired');
    throw error;
  }
}

let refreshUnderWay: Promise<void> | null = null;

async function repeatWithFreshToken(error: AxiosError) {
  const tokens = currentTokens();
  if (!error.config || error.config.skipsRefresh || !tokens) throw error;

  const wasRefreshedMeanwhile = error.config.headers.Authorization !== authorizationFor(tokens);
  if (!wasRefreshedMeanwhile) {
    refreshUnderWay ??= refreshTokens(tokens).finally(() => (refreshUnderWay = null));
    await refreshUnderWay;
  }
  return http.request({ ...error.config, skipsRefresh: true });
}

http.interceptors.request.use((request) => {
  const tokens = currentTokens();
  if (tokens) request.headers.Authorization = authorizationFor(tokens);
  return request;
});

http.interceptors.response.use(
  (response) => {
    useConnection.setState({ serverAnswers: true });
    return response;
  },
  async (error: AxiosError) => {
    if (isUnreachable(error)) useConnection.setState({ serverAnswers: false });
    if (refusalOf(error)) useConnection.setState({ serverAnswers: true });
    if (isRefusedWith(error, 'not_signed_in')) return repeatWithFreshToken(error);
    if (isRefusedWith(error, 'no_active_business')) await endSession('noBusiness');
    throw error;
  },
);
