const tapListeners = new Set<(response: object) => void>();

const fresh = () => ({
  status: 'undetermined',
  /** What the person will say when the system asks. */
  answer: 'granted',
  channels: [] as string[],
  lastResponse: null as object | null,
});

/** The system's side of push. */
export const pushSystem = {
  ...fresh(),
  token: 'ExponentPushToken[this-phone]',
  reset: () => void Object.assign(pushSystem, fresh()),
  tap(data: object) {
    const response = { notification: { request: { content: { data } } } };
    pushSystem.lastResponse = response;
    for (const listener of [...tapListeners]) listener(response);
  },
};

/** Stands in for the calls of expo-notifications that the app makes. */
export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler() {},
  setNotificationChannelAsync: async (id: string) => void pushSystem.channels.push(id),
  getPermissionsAsync: async () => ({
    granted: pushSystem.status === 'granted',
    canAskAgain: pushSystem.status !== 'denied',
  }),
  async requestPermissionsAsync() {
    pushSystem.status = pushSystem.answer;
  },
  getExpoPushTokenAsync: async () => ({ type: 'expo', data: pushSystem.token }),
  getLastNotificationResponse: () => pushSystem.lastResponse,
  clearLastNotificationResponse() {
    pushSystem.lastResponse = null;
  },
  addNotificationResponseReceivedListener(listener: (response: object) => void) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};
