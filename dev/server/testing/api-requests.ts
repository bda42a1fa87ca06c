export function postJson(url: string, body: unknown, init: RequestInit = {}): Promise<Response> {
  const headers = { 'content-type': 'application/json', ...init.headers };
  return fetch(url, { ...init, method: 'POST', headers, body: JSON.stringify(body) });
}

export function postTranslation(serverUrl: string, text: string, init?: RequestInit): Promise<Response> {
  return postJson(`${serverUrl}/api/translate`, { text, source: 'en', target: 'fr' }, init);
}
