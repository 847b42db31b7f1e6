import { hasRequestBody, type Endpoint } from './endpoint.ts';

export interface EndpointRequest {
  method: Endpoint['method'];
  /** The path and query string. */
  url: string;
  body?: object;
}

/** Distributes `input` over the endpoint's path parameters and its JSON body or query string. */
export function buildRequest(endpoint: Endpoint, input: object): EndpointRequest {
  const fields = new Map<string, unknown>(Object.entries(input).filter(([, value]) => value !== undefined));
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) => {
    const segment = encodeURIComponent(String(fields.get(name)));
    fields.delete(name);
    return segment;
  });
  if (hasRequestBody(endpoint))
    return { method: endpoint.method, url: path, body: Object.fromEntries(fields) };

  const query = [...fields].map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`).join('&');
  return { method: endpoint.method, url: query === '' ? path : `${path}?${query}` };
}
