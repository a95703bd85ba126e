import {
  type ErrorReply,
  type InputOf,
  type OutputOf,
  type Route,
  type RouteName,
  type Routes,
  requestPath,
  routes,
} from '@portal/contract';

/** A route that takes raw bytes has them as its `body`, and one that gives them resolves to a Buffer. */
export type Input<Name extends RouteName> = InputOf<Name> &
  (Routes[Name] extends { takes: unknown } ? { body: Uint8Array } : unknown);
type Output<Name extends RouteName> = Routes[Name] extends { gives: unknown } ? Buffer : OutputOf<Name>;

type Arguments<Name extends RouteName> = keyof InputOf<Name> extends never | 'query'
  ? [input?: Input<Name>]
  : [input: Input<Name>];

export interface Answer<Body> {
  status: number;
  headers: Headers;
  body: Body;
}

export interface ApiClient {
  /** Resolves to the reply, and throws if the request is refused. */
  call<Name extends RouteName>(name: Name, ...input: Arguments<Name>): Promise<Output<Name>>;
  /** Resolves to the error with its status, and throws if the request succeeds. */
  refusal<Name extends RouteName>(
    name: Name,
    ...input: Arguments<Name>
  ): Promise<ErrorReply & { status: number }>;
  send<Name extends RouteName>(
    name: Name,
    ...input: Arguments<Name>
  ): Promise<Answer<Output<Name> | ErrorReply>>;
  /** What it adds to each request. */
  headers(): Promise<Record<string, string>>;
  /** The same client, with these headers added to each request. */
  with(headers: Record<string, string>): ApiClient;
}

export function apiClient(url: string, headersFor: () => Promise<Record<string, string>>): ApiClient {
  async function send(name: RouteName, input: { params?: object; query?: object; body?: unknown } = {}) {
    const route: Route = routes[name];
    const response = await fetch(url + requestPath(route, input), {
      method: route.method,
      // A connection kept alive would be dead after the portal restarts.
      headers: { 'content-type': 'application/json', connection: 'close', ...(await headersFor()) },
      body: route.takes ? (input.body as Uint8Array<ArrayBuffer>) : JSON.stringify(input.body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isRaw = route.gives && response.ok;
    const body = isRaw ? bytes : response.status === 204 ? undefined : JSON.parse(bytes.toString());
    return { status: response.status, headers: response.headers, body: body as never };
  }

  return {
    send,
    headers: headersFor,
    async call(name, ...[input]) {
      const { status, body } = await send(name, input);
      if (status >= 400) throw new Error(`${name} was refused with ${status}: ${JSON.stringify(body)}`);
      return body;
    },
    async refusal(name, ...[input]) {
      const { status, body } = await send(name, input);
      if (status < 400) throw new Error(`${name} should have been refused, but gave ${status}.`);
      return { ...(body as ErrorReply), status };
    },
    with: (headers) => apiClient(url, async () => ({ ...(await headersFor()), ...headers })),
  };
}
