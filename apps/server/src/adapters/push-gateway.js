const REQUEST_TIMEOUT_MS = 10_000;
const GORUSH_PLATFORMS = { ios: 1, android: 2 };
const ANDROID_CHANNEL_ID = 'status';
const UNREGISTERED_TOKEN_ERRORS = /Unregistered|not.?registered|entity was not found/i;

// The notification id is the collapse key, so a repeated delivery replaces the first on the phone.
function buildPlatformOptions(platform, notificationId, iosTopic) {
  // On Android, `topic` would broadcast to an FCM topic.
  if (platform === 'ios') return { topic: iosTopic, collapse_id: notificationId };
  return { android: { notification: { channel_id: ANDROID_CHANNEL_ID, tag: notificationId } } };
}

function createPushError(code, properties) {
  return Object.assign(new Error(`The push gateway failed with ${code}`), { code, ...properties });
}

/**
 * A client of Gorush's `POST /api/push`.
 * @returns {import('../common/injection-tokens.js').PushGateway}
 */
export function createPushGateway({ url, iosTopic }) {
  const pushUrl = url.endsWith('/api/push') ? url : `${url}/api/push`;

  return {
    async sendPush({ token, platform, notification }) {
      const { id, title, body, applicationId, policyId } = notification;
      const push = {
        notif_id: id,
        // One token per request, because the reply masks the token that failed.
        tokens: [token],
        platform: GORUSH_PLATFORMS[platform],
        title,
        message: body,
        data: { body: { applicationId, policyId: policyId ?? undefined } },
        ...buildPlatformOptions(platform, id, iosTopic),
      };
      const response = await fetch(pushUrl, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ notifications: [push] }),
        redirect: 'error',
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      const responseText = await response.text();
      if (!response.ok) throw createPushError('PUSH_HTTP_ERROR', { responseCode: response.status });

      // Gorush answers 200 even when delivery failed.
      const { counts, logs } = JSON.parse(responseText);
      const failure = logs?.find((entry) => entry.type === 'failed-push');
      if (failure) {
        const isRecipientRejected = UNREGISTERED_TOKEN_ERRORS.test(failure.error);
        throw createPushError('PUSH_DELIVERY_FAILED', { isRecipientRejected });
      }
      if (counts === 0) throw createPushError('PUSH_PLATFORM_DISABLED');
    },
  };
}
