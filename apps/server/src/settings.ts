/** What a deployment chooses. An entry point reads and validates it. */
export interface Settings {
  databaseUrl: string;
  /** Signs every token, and keys the hashes of sign-in codes. */
  secret: string;
  /** Where phones and customers reach this server, without a trailing slash. */
  publicUrl: string;
  /** What merchants give their encoder. Unless set, port 1935 of `publicUrl`'s host. */
  rtmpUrl?: string;
  /** The media volume, which all processes share. */
  mediaDir: string;
  /** The addresses or ranges of the proxies whose `X-Forwarded-For` is believed. */
  trustedProxies: string[];
}
