/** A browser gets the API's address from the page that the web server sends, and a phone from Metro. */
export function getApiUrl(): string {
  const metaElement = globalThis.document?.querySelector('meta[name="api-url"]');
  const apiUrl = metaElement?.getAttribute('content') ?? process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('The API address is missing: start the app with `npm run dev`');
  return apiUrl;
}
