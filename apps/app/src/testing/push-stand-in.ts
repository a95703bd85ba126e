const tapListeners = new Set<(response: object) => void>();
let handler: { handleNotification(): Promise<Record<string, boolean>> };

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
  /** How one is shown over the open app. Android drops no banner down for a silent one. */
  async presentation() {
    const { shouldShowBanner, shouldPlaySound } = await handler.handleNotification();
    const mayDropDown = shouldPlaySound || process.env.EXPO_OS === 'ios';
    return { hasBanner: shouldShowBanner && mayDropDown, hasSound: shouldPlaySound };
  },
  tap(data: object) {
    const response = { notification: { request: { content: { data } } } };
    pushSystem.lastResponse = response;
    for (const listener of [...tapListeners]) listener(response);
  },
};

/** Stands in for the calls of expo-notifications that the app makes. */
export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler(given) {
    handler = given;
  },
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
