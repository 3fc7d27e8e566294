import { AwsClient } from 'aws4fetch';

const REQUEST_TIMEOUT_MS = 15_000;

/** @returns {import('../common/injection-tokens.js').FileStore} */
export function createS3FileStore({ endpoint, bucket, ...credentials }) {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });

  async function sendRequest(method, key, body) {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await client.fetch(`${endpoint}/${bucket}/${key}`, { method, body, signal });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.ok) return bytes;
    const error = new Error(`S3 ${method} answered ${response.status}`);
    throw Object.assign(error, { responseCode: response.status });
  }

  return {
    putFile: (key, bytes) => sendRequest('PUT', key, bytes),
    getFile: (key) => sendRequest('GET', key),
    deleteFile: (key) => sendRequest('DELETE', key),
  };
}
