import type { ComponentType } from 'react';

import type { Reminder, ReminderTarget } from '../domain/reminders/reminder';
import type { Session } from '../types/api';
import type { ApiClient } from './api';
import type { FileService, LocalFile, Pickers } from './files';

export type Unsubscribe = () => void;

/** Synchronous encrypted storage. Each call is atomic, and throws when it fails. */
export interface KeyValueStore {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  listKeys(): string[];
  clear(): void;
}

export interface RecordStorage {
  /** Rejects when the store cannot be read. It never substitutes an empty store. */
  openStore(name: string): Promise<KeyValueStore>;
}

export interface SessionStorage {
  readSession(): Promise<Session | null>;
  writeSession(session: Session): Promise<void>;
  clearSession(): Promise<void>;
}

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface PushGateway {
  /** Asks for permission if it is undetermined, and returns the id of the notification channel. */
  register(): Promise<string>;
  /** Replaces any scheduled reminder with the same id. */
  schedule(reminder: Reminder): Promise<void>;
  /** Removes a scheduled or displayed reminder. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  getPermission(): Promise<NotificationPermission>;
  /** Reports taps on reminders, including the tap that launched the app. */
  subscribeToTaps(listener: (target: ReminderTarget) => void): Unsubscribe;
}

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface AreaMapProps {
  /** The centre of the destination's ZIP code or city, drawn as an area. */
  area: Coordinates;
  position: Coordinates | null;
}

export interface HtmlPreviewProps {
  html: string;
  title: string;
}

/** Everything that the app needs from its platform. An entry point builds one and passes it to App. */
export interface Services {
  api: ApiClient;
  recordStorage: RecordStorage;
  sessionStorage: SessionStorage;
  clock: { now(): number };
  connectivity: { subscribe(listener: () => void): Unsubscribe };
  push: PushGateway;
  pickers: Pickers;
  files: FileService;
  /** Prints on US Letter paper, to a temporary file. */
  printer: { printToPdf(html: string, fileName: string): Promise<LocalFile> };
  /** Resolves also when the user closes the share sheet. */
  sharing: { shareFile(file: LocalFile): Promise<void> };
  links: {
    openUrl(url: string): Promise<void>;
    openDirections(address: string): Promise<void>;
    composeTextMessage(phoneNumber: string, body: string): Promise<void>;
    openAppSettings(): Promise<void>;
  };
  /** Asks for permission if needed. Resolves to null when the position is denied or unavailable. */
  location: { getPosition(): Promise<Coordinates | null> };
  splash: { hide(): void };
  /** Fills its parent. Null when this build cannot show a map. */
  AreaMap: ComponentType<AreaMapProps> | null;
  /** Fills its parent. */
  HtmlPreview: ComponentType<HtmlPreviewProps>;
}
