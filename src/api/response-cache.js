export const MAX_CACHED_RESPONSE_COUNT = 30;

/**
 * The latest GET responses of one session, so that a refetch of an unchanged body is a 304.
 * The platforms' HTTP caches cannot be cleared at sign-out, so the server forbids their use.
 */
export class ResponseCache {
  /** In the order of last use. */
  entryByUrl = new Map();

  /** Returns the `headers` of a request for `url`, and `resolveBody` for its response. */
  startRevalidation(url) {
    const cachedEntry = this.entryByUrl.get(url);
    return {
      headers: cachedEntry ? { 'If-None-Match': cachedEntry.etag } : {},
      resolveBody: ({ status, headers, data }) => {
        const entry = status === 304 ? cachedEntry : { etag: headers.etag, body: data };
        if (entry.etag) this.storeEntry(url, entry);
        return entry.body;
      },
    };
  }

  storeEntry(url, entry) {
    this.entryByUrl.delete(url);
    this.entryByUrl.set(url, entry);
    if (this.entryByUrl.size > MAX_CACHED_RESPONSE_COUNT) {
      const [oldestUrl] = this.entryByUrl.keys();
      this.entryByUrl.delete(oldestUrl);
    }
  }
}
