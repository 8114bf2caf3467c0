import type { SqlConnection } from '../db/connection.ts';
import type { Clock, Network, PhotoFiles, SendHttp, Unsubscribe } from '../sync/ports.ts';

export type { SqlConnection } from '../db/connection.ts';
export type * from '../sync/ports.ts';

/** Keys hold letters, digits, `.`, `-` and `_`. Values are short and are never backed up. */
export type Secrets = Readonly<{
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}>;

export type Biometrics = Readonly<{
  status(): Promise<'ready' | 'not_enrolled' | 'unsupported'>;
  /** True only when the user was recognised. */
  unlock(): Promise<boolean>;
}>;

/** `quality` is JPEG's, from 0 to 1. */
export type PhotoSizing = Readonly<{ longEdge: number; quality: number }>;

/** A picture as the camera or the library handed it over, at an address that may not last. */
export type Shot = Readonly<{ uri: string; takenAt?: string }>;

export type Photos = PhotoFiles &
  Readonly<{
    /** Stores a shot as an upright JPEG with no metadata, shrunk to the sizing and never enlarged. */
    keep(
      shot: Shot,
      name: string,
      sizing: PhotoSizing,
    ): Promise<Readonly<{ width: number; height: number; bytes: number }>>;
    /** An address that an image can show today, or null when the file is missing. */
    displayUri(name: string): Promise<string | null>;
    /** A smaller copy as a `data:` address, or null when the file is missing. */
    inline(name: string, sizing: PhotoSizing): Promise<string | null>;
    /** Empty when the user cancels. */
    pickFromLibrary(limit: number): Promise<readonly Shot[] | 'denied'>;
  }>;

export type Sharing = Readonly<{
  /** A browser with no share sheet copies the text instead. */
  text(text: string): Promise<'shared' | 'copied' | 'cancelled'>;
  /** Writes the parts, in order, to one text file and offers it. */
  file(name: string, mimeType: string, parts: AsyncIterable<string>): Promise<void>;
  /** A PDF to share on a phone; the print dialog in a browser. */
  pdf(name: string, html: string): Promise<void>;
}>;

/** All that the app needs from the phone, or from the browser that stands in for one. */
export type Device = Readonly<{
  /** Opens `name`, durable on every commit. Callers open a name once. */
  openDatabase(name: string): Promise<SqlConnection>;
  secrets: Secrets;
  biometrics: Biometrics;
  network: Network;
  clock: Clock;
  photos: Photos;
  sharing: Sharing;
  sendHttp: SendHttp;
  newId(): string;
  /** Null where the system does not say. */
  freeBytes(): Promise<number | null>;
  onForeground(listener: () => void): Unsubscribe;
  /** Null where the app cannot open them, as in a browser. */
  openSystemSettings: (() => Promise<void>) | null;
  /** A light tick that an answer was taken. */
  confirmTap(): void;
  /** Offered on the sign-in form; empty when the build names none. */
  defaultServerUrl: string;
  /** Development builds may use plain HTTP beyond loopback. */
  isDevelopment: boolean;
}>;
