/**
 * The browser's PushService. Notifications appear inside the open page, which needs no permission
 * and has no device token.
 */
export function createInAppPushService() {
  const receiveHandlers = new Set();
  const ignoreHandler = () => () => {};
  return {
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    register: async () => null,
    async showNotification({ title, body, applicationId, policyId }) {
      receiveHandlers.forEach((handler) => handler({ title, body, applicationId, policyId }));
    },
    onReceive(handler) {
      receiveHandlers.add(handler);
      return () => receiveHandlers.delete(handler);
    },
    onOpen: ignoreHandler,
    onTokenChange: ignoreHandler,
    unregister: async () => {},
  };
}
