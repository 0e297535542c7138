export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed JSON, or the bytes of anything else. */
  body: any;
}

export interface Upload {
  name: string;
  content: string | Uint8Array;
}

/** Calls the API over HTTP, as any program would. */
export class ApiClient {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  async send(method: string, path: string, body?: unknown, headers: Record<string, string> = {}): Promise<Reply> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${this.url}/api${path}`, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const answersJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: answersJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  get = (path: string): Promise<Reply> => this.send('GET', path);
  post = (path: string, body?: unknown, headers?: Record<string, string>): Promise<Reply> =>
    this.send('POST', path, body, headers);
  put = (path: string, body: unknown): Promise<Reply> => this.send('PUT', path, body);
  patch = (path: string, body: unknown): Promise<Reply> => this.send('PATCH', path, body);
  delete = (path: string): Promise<Reply> => this.send('DELETE', path);

  upload(path: string, file: Upload, fields: Record<string, string> = {}): Promise<Reply> {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append('file', new Blob([Buffer.from(file.content)]), file.name);
    return this.send('POST', path, form);
  }
}

/** The body of a call that has to succeed. */
export async function ok(call: Promise<Reply>): Promise<any> {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`The API answered ${status}: ${JSON.stringify(body)}`);
  return body;
}
