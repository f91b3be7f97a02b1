import { Platform } from 'react-native';

const IOS_LIMIT = 64;
const ANDROID_LIMIT = 500;

export const AndroidImportance = { NONE: 2, DEFAULT: 5 };
export const IosAuthorizationStatus = {
  NOT_DETERMINED: 0,
  DENIED: 1,
  AUTHORIZED: 2,
  PROVISIONAL: 3,
};
export const SchedulableTriggerInputTypes = { DATE: 'date' };

const freshInstall = () => ({
  authorisation: 'NOT_DETERMINED',
  /** What the user says to the prompt. */
  answer: 'AUTHORIZED',
  channels: new Map(),
  listed: new Map(),
  /** What would really fire: a force-stop clears these on Android, and leaves `listed`. */
  alarms: new Set(),
  firedAtOnce: [] as unknown[],
  handler: null as any,
  lastResponse: null as unknown,
  listeners: new Set<(response) => void>(),
});

/** The system behind this double of expo-notifications. */
export const system = {
  ...freshInstall(),
  reset: () => void Object.assign(system, freshInstall()),
  tap(identifier, data) {
    const response = { notification: { request: { identifier, content: { data } } } };
    system.lastResponse = response;
    system.listeners.forEach((listener) => listener(response));
  },
};

export async function getPermissionsAsync() {
  const granted = system.authorisation === 'AUTHORIZED';
  const canAskAgain = system.authorisation !== 'DENIED';
  if (Platform.OS === 'android')
    return { granted, canAskAgain, status: granted ? 'granted' : 'denied' };

  const status = granted ? 'granted' : canAskAgain ? 'undetermined' : 'denied';
  return {
    granted,
    canAskAgain,
    status,
    ios: { status: IosAuthorizationStatus[system.authorisation] },
  };
}

export async function requestPermissionsAsync() {
  const prompts = Platform.OS === 'ios' || system.channels.size > 0;
  if (prompts && system.authorisation === 'NOT_DETERMINED') system.authorisation = system.answer;
  return getPermissionsAsync();
}

export async function setNotificationChannelAsync(id, channel) {
  if (!system.channels.has(id)) system.channels.set(id, channel);
  return system.channels.get(id);
}

export async function scheduleNotificationAsync(request) {
  const { identifier, trigger } = request;
  const others = system.listed.size - Number(system.listed.has(identifier));
  if (trigger.date <= new Date()) throw new Error('The date is in the past');
  if (Platform.OS === 'android' && !system.channels.has(trigger.channelId))
    throw new Error('No such channel');
  if (Platform.OS === 'android' && others >= ANDROID_LIMIT) throw new Error('Too many alarms');

  if (!trigger.type) system.firedAtOnce.push(request);
  else if (Platform.OS === 'android' || others < IOS_LIMIT) {
    system.listed.set(identifier, request);
    system.alarms.add(identifier);
  }
  return identifier;
}

export async function cancelScheduledNotificationAsync(identifier) {
  system.listed.delete(identifier);
  system.alarms.delete(identifier);
}

export function addNotificationResponseReceivedListener(listener) {
  system.listeners.add(listener);
  return { remove: () => system.listeners.delete(listener) };
}

export const getAllScheduledNotificationsAsync = async () => [...system.listed.values()];
export const setNotificationHandler = (handler) => (system.handler = handler);
export const getLastNotificationResponse = () => system.lastResponse;
export const clearLastNotificationResponse = () => (system.lastResponse = null);
