/** Where a public image or video is served, relative to the server's address. */
export function mediaPath(key: string): string {
  return `/media/${key}`;
}

/** Where the small copy of an image is served. */
export function thumbnailPath(imageKey: string): string {
  return mediaPath(imageKey.replace(/\.jpg$/, '.thumb.jpg'));
}
