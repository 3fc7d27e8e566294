import axios from 'axios';
import { ServiceError } from './serviceError';

const REQUEST_TIMEOUT_MS = 20_000;
const SLOW_RESPONSE_THRESHOLD_MS = 4000;
const UNAVAILABLE_STATUSES = [502, 503, 504];

// For responses without the API's JSON error body: a proxy's page, or a failed binary download.
const ERROR_CODES_BY_STATUS = { 404: 'not_found', 413: 'file_too_large', 429: 'too_many_requests' };

function createResponseError({ status, data, headers }) {
  return new ServiceError(data?.code ?? ERROR_CODES_BY_STATUS[status] ?? 'service_unavailable', {
    status,
    fields: data?.fields,
    details: data?.details,
    retryAfterSeconds: Number(headers['retry-after']) || undefined,
  });
}

export function createHttpClient({ apiUrl, getToken, onUnauthenticated, onReachabilityChange }) {
  const client = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
  const pendingRequests = new Set();

  function convertFailure(error, isQuery) {
    if (axios.isCancel(error)) return new ServiceError('aborted');
    if (!error.response) {
      onReachabilityChange(false);
      return new ServiceError('network_error');
    }
    if (isQuery) onReachabilityChange(!UNAVAILABLE_STATUSES.includes(error.response.status));
    if (error.response.status === 401) onUnauthenticated();
    return createResponseError(error.response);
  }

  async function sendRequest({
    isPublic = false,
    isAbortable = true,
    requestId,
    headers,
    ...config
  }) {
    const token = getToken();
    if (!token && !isPublic) throw new ServiceError('aborted');

    // Writes and downloads may be slow on a healthy server; a plain query may not.
    const isQuery = config.method === 'get' && !config.responseType;
    const slowResponseTimer = isQuery
      ? setTimeout(onReachabilityChange, SLOW_RESPONSE_THRESHOLD_MS, false)
      : undefined;
    const request = { requestId, abortController: new AbortController() };
    if (isAbortable) pendingRequests.add(request);
    try {
      const response = await client.request({
        signal: request.abortController.signal,
        headers: {
          Authorization: isPublic ? undefined : `Bearer ${token}`,
          'Idempotency-Key': requestId,
          ...headers,
        },
        ...config,
      });
      onReachabilityChange(true);
      return response.data;
    } catch (error) {
      throw convertFailure(error, isQuery);
    } finally {
      clearTimeout(slowResponseTimer);
      pendingRequests.delete(request);
    }
  }

  return {
    get: (url, options) => sendRequest({ method: 'get', url, ...options }),
    post: (url, data = {}, options) => sendRequest({ method: 'post', url, data, ...options }),
    put: (url, data) => sendRequest({ method: 'put', url, data }),
    delete: (url) => sendRequest({ method: 'delete', url }),
    abortRequests(predicate = () => true) {
      [...pendingRequests]
        .filter(predicate)
        .forEach(({ abortController }) => abortController.abort());
    },
  };
}
