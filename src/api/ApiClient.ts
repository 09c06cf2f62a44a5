import createClient, { type Client } from 'openapi-fetch';
import { ApiError, createResponseError } from './ApiError';
import type { paths } from './schema';

const DEFAULT_TIMEOUT_MS = 15_000;

/** For example `(client, signal) => client.GET('/account', { signal })`. */
export type ApiRequest<Data> = (
  client: Client<paths>,
  signal: AbortSignal,
) => Promise<{ data?: Data; error?: unknown; response: Response }>;

interface RequestOptions {
  timeoutMs?: number;
  signal?: AbortSignal;
}

interface Credentials {
  token: string;
  onUnauthorized: (error: ApiError) => void;
}

export class ApiClient {
  private readonly client: Client<paths>;

  constructor(
    serverUrl: string,
    private readonly credentials?: Credentials,
  ) {
    this.client = createClient<paths>({
      baseUrl: serverUrl,
      headers: credentials && { Authorization: `Bearer ${credentials.token}` },
    });
  }

  /** Returns the response body, or throws an ApiError. */
  async sendRequest<Data>(request: ApiRequest<Data>, options: RequestOptions = {}): Promise<Data> {
    const { data, error, response } = await this.fetchWithTimeout(request, options);
    if (response.ok) {
      return data as Data;
    }
    const apiError = createResponseError(error);
    if (apiError.code === 'unauthorized') {
      this.credentials?.onUnauthorized(apiError);
    }
    throw apiError;
  }

  private async fetchWithTimeout<Data>(
    request: ApiRequest<Data>,
    { timeoutMs = DEFAULT_TIMEOUT_MS, signal }: RequestOptions,
  ): ReturnType<ApiRequest<Data>> {
    if (signal?.aborted) {
      throw new ApiError('cancelled');
    }
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    try {
      return await request(this.client, controller.signal);
    } catch {
      if (signal?.aborted) {
        throw new ApiError('cancelled');
      }
      throw new ApiError(controller.signal.aborted ? 'timeout' : 'network_error');
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }
}
