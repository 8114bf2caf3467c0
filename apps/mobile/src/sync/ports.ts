export type Unsubscribe = () => void;

export type Clock = Readonly<{
  /** Milliseconds since 1970 by the device, which may be years off. */
  now(): number;
  after(ms: number, run: () => void): Unsubscribe;
}>;

export type NetworkState = Readonly<{
  online: boolean;
  /** Wi-Fi or a cable, as opposed to mobile data. */
  unmetered: boolean;
}>;

export type Network = Readonly<{
  current(): NetworkState;
  onChange(listener: (state: NetworkState) => void): Unsubscribe;
}>;

/** JPEG files by relative name, kept where the system never clears them. */
export type PhotoFiles = Readonly<{
  /** Null when the file is missing. */
  read(name: string): Promise<Uint8Array | null>;
  write(name: string, jpeg: Uint8Array): Promise<void>;
  /** Does nothing when the file is missing. */
  remove(name: string): Promise<void>;
}>;

export type HttpRequest = Readonly<{
  method: 'GET' | 'POST';
  url: string;
  headers: Readonly<Record<string, string>>;
  body?: string | Uint8Array;
  /** Sends a text body gzipped, with its `Content-Encoding`. */
  gzip?: boolean;
  expect: 'text' | 'bytes';
  /** Gives up once no byte has moved, either way, for this long. */
  stallMs: number;
  /** Gives up after this long, even while bytes move. */
  deadlineMs?: number;
  onProgress?: (bytesReceived: number) => void;
}>;

export type HttpResponse = Readonly<{ status: number; body: string | Uint8Array }>;

/** Resolves on any HTTP status, with the body unzipped. Otherwise it fails with a `LinkFailure`. */
export type SendHttp = (request: HttpRequest) => Promise<HttpResponse>;
