/** Reads a `blob:` or HTTP URL. Rejects on an error status. */
export async function fetchBlob(url: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`GET ${url} answered status=${response.status}`);
  return response.blob();
}
