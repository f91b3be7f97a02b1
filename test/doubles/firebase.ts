/** Both React Native Firebase packages. Like the real ones, they send an error as it is given. */
export const backend = {
  apps: [{}],
  received: [] as { message: string; stack?: string; fatal: boolean }[],
  collectsFromNextLaunch: true,
};

const send = ({ message, stack }: Error, fatal: boolean) =>
  backend.received.push({ message, stack, fatal });

export const getApps = () => backend.apps;

export function getCrashlytics() {
  if (backend.apps.length === 0) throw new Error("No Firebase App '[DEFAULT]' has been created");
  const original = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    send(error, true);
    original(error, isFatal);
  });
  return {};
}

export const recordError = (_, error) => send(error, false);

export async function setCrashlyticsCollectionEnabled(_, enabled) {
  backend.collectsFromNextLaunch = enabled;
}
