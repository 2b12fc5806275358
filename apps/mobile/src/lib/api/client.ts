import { appVersionHeader, type Tokens } from '@mohur/contract';
import axios, { CanceledError, type AxiosError, type AxiosRequestConfig } from 'axios';
import { expo } from '../../../app.json';
import { useConnection } from '../../stores/offline';
import { currentSessionNumber, currentTokens, endSession, keepTokens } from '../session';
import { isRefusedWith, isUnreachable, refusalOf } from './failures';
import { membershipQueryKey, queryClient } from './query-client';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** A 401 to this request is final. */
    skipsRefresh?: boolean;
    /** The session in which the request was first sent. */
    sessionNumber?: number;
  }
}

export const http = axios.create({ timeout: 15_000, headers: { [appVersionHeader]: expo.version } });

// Megabytes over a café's connection need longer than other requests.
const uploadTimeout = 120_000;

export const api = {
  get: async <Answer>(path: string, params?: object, signal?: AbortSignal) =>
    (await http.get<Answer>(path, { params, signal })).data,
  post: async <Answer>(path: string, body: object = {}, key?: string) =>
    (await http.post<Answer>(path, body, { headers: { 'Idempotency-Key': key } })).data,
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

/** Nothing of an ended session may reach the next person's screens, or be repeated with their token. */
function dropIfSessionEnded(request: AxiosRequestConfig | undefined) {
  if (request && request.sessionNumber !== currentSessionNumber()) throw new CanceledError();
}

/** The app offers only what a member may do, so a refusal like this means that their access has changed. */
const isAccessRefusal = (error: unknown) =>
  isRefusedWith(error, 'forbidden') || isRefusedWith(error, 'branch_forbidden');

const recheckMembership = () =>
  queryClient.refetchQueries({ queryKey: membershipQueryKey }, { cancelRefetch: false });

http.interceptors.request.use((request) => {
  request.sessionNumber ??= currentSessionNumber();
  dropIfSessionEnded(request);
  const tokens = currentTokens();
  if (tokens) request.headers.Authorization = authorizationFor(tokens);
  return request;
});

http.interceptors.response.use(
  (response) => {
    dropIfSessionEnded(response.config);
    useConnection.setState({ serverAnswers: true });
    return response;
  },
  async (error: AxiosError) => {
    dropIfSessionEnded(error.config);
    if (isUnreachable(error)) useConnection.setState({ serverAnswers: false });
    if (refusalOf(error)) useConnection.setState({ serverAnswers: true });
    if (isRefusedWith(error, 'not_signed_in')) return repeatWithFreshToken(error);
    if (isRefusedWith(error, 'no_active_business')) await endSession('noBusiness');
    if (isRefusedWith(error, 'update_needed')) useConnection.setState({ isAppOutdated: true });
    if (isAccessRefusal(error)) void recheckMembership();
    throw error;
  },
);
