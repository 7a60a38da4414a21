import { AxiosError, type AxiosAdapter, create as createAxios, getAdapter, isAxiosError } from "axios";

import type { UploadRequest } from "@/services/interfaces/files";
import type { Services } from "@/services/interfaces/services";

import { type Client, createClient } from "./generated/client";

const REQUEST_TIMEOUT_MS = 20_000;
const UPLOAD_STALL_TIMEOUT_MS = 60_000;

export interface AccessTokenSource {
  getAccessToken(): string;
  /** Resolves with a token newer than `rejectedToken`. */
  refreshAccessToken(rejectedToken: string): Promise<string>;
}

/** `url` is a path on the API server. */
export type FileUpload = Omit<UploadRequest, "headers" | "signal">;

export interface AuthenticatedApi {
  api: Client;
  uploadFile<ResponseBody>(upload: FileUpload): Promise<ResponseBody>;
}

type HttpServices = Pick<Services, "apiUrl"> & { network: Pick<Services["network"], "fetch"> };

/** A client that sends no access token. */
export function createApiClient({ apiUrl, network }: HttpServices, adapter: AxiosAdapter = sendWithFetch): Client {
  const axios = createAxios({ adapter, timeout: REQUEST_TIMEOUT_MS, env: { fetch: network.fetch } });
  return createClient({ axios, baseURL: apiUrl, throwOnError: true });
}

/** Every request carries the access token, and is repeated once with a refreshed token after a 401. */
export function createAuthenticatedApi(
  services: HttpServices & Pick<Services, "files">,
  tokens: AccessTokenSource,
  onNetworkFailure: () => void,
): AuthenticatedApi {
  function addAuthentication(adapter: AxiosAdapter): AxiosAdapter {
    return async (config) => {
      function sendRequest(accessToken: string): ReturnType<AxiosAdapter> {
        config.headers.setAuthorization(`Bearer ${accessToken}`);
        return adapter(config);
      }

      const accessToken = tokens.getAccessToken();
      try {
        return await sendRequest(accessToken);
      } catch (error) {
        if (isAxiosError(error) && error.status === 401) {
          return sendRequest(await tokens.refreshAccessToken(accessToken));
        }
        if (isAxiosError(error) && !error.response) {
          onNetworkFailure();
        }
        throw error;
      }
    };
  }

  const api = createApiClient(services, addAuthentication(sendWithFetch));
  return {
    api,
    async uploadFile<ResponseBody>(upload: FileUpload) {
      const adapter = addAuthentication(createUploadAdapter(services, upload));
      return (await api.instance.request<ResponseBody>({ adapter })).data;
    },
  };
}

const sendWithFetch: AxiosAdapter = (config) => getAdapter("fetch", config)(config);

/** Streams the file from disk. A slow upload may take any time, so only one that makes no progress times out. */
function createUploadAdapter({ apiUrl, files }: Pick<Services, "apiUrl" | "files">, upload: FileUpload): AxiosAdapter {
  return async (config) => {
    const controller = new AbortController();
    const startStallTimer = () => setTimeout(() => controller.abort(), UPLOAD_STALL_TIMEOUT_MS);
    let stallTimer = startStallTimer();

    const { status, body } = await files
      .uploadFile({
        ...upload,
        url: `${apiUrl}${upload.url}`,
        headers: { Authorization: String(config.headers.getAuthorization()) },
        signal: controller.signal,
        onProgress(fraction) {
          clearTimeout(stallTimer);
          stallTimer = startStallTimer();
          upload.onProgress?.(fraction);
        },
      })
      .catch((error: unknown) => {
        throw AxiosError.from(error, AxiosError.ERR_NETWORK, config);
      })
      .finally(() => clearTimeout(stallTimer));

    const response = { status, statusText: "", data: body, headers: {}, config };
    if (status >= 300) {
      const message = `Upload to url=${upload.url} failed with status=${status}`;
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
    }
    return response;
  };
}
