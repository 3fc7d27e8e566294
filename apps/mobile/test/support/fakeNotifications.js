const createSubscription = () => ({ remove() {} });

export const AndroidImportance = { HIGH: 6 };

export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const getPermissionsAsync = jest.fn(async () => ({ status: 'granted' }));
export const requestPermissionsAsync = jest.fn(async () => ({ status: 'granted' }));
export const getDevicePushTokenAsync = jest.fn(async () => ({ data: 'device-token' }));
export const scheduleNotificationAsync = jest.fn();
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
export const addNotificationReceivedListener = jest.fn(createSubscription);
export const addNotificationResponseReceivedListener = jest.fn(createSubscription);
export const addPushTokenListener = jest.fn(createSubscription);
export const dismissAllNotificationsAsync = jest.fn();
export const unregisterForNotificationsAsync = jest.fn();
