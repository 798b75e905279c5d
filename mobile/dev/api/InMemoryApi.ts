import { isAxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import { createApiError, createUnreachableError } from './errors';
import { operations, PATH_PARAMETER_PATTERN } from './operations';
import type { EndpointArguments, EndpointName, Handlers } from './types';

interface ReceivedRequest {
  name: string;
  endpointArguments: object;
}

function parseRequest({
  method,
  url = '',
  params,
  data,
}: InternalAxiosRequestConfig): ReceivedRequest {
  const body = data ? { body: JSON.parse(data) } : {};
  for (const operation of operations) {
    const pattern = operation.pathTemplate.replace(PATH_PARAMETER_PATTERN, '(?<$1>[^/]+)');
    const match = operation.method === method && new RegExp(`^${pattern}$`).exec(url);
    if (match) {
      return { name: operation.name, endpointArguments: { ...match.groups, ...params, ...body } };
    }
  }
  throw new Error(`openapi.yaml has no operation for ${method} ${url}.`);
}

/** Answers the app's requests from typed handlers. It holds no business rules. */
export class InMemoryApi {
  isReachable = true;
  private readonly requests: ReceivedRequest[] = [];

  constructor(private handlers: Handlers) {}

  /** Replaces the handlers named in `handlers` and keeps the others. */
  setHandlers(handlers: Handlers): void {
    this.handlers = { ...this.handlers, ...handlers };
  }

  /** Returns the arguments of each request that reached the endpoint `name`, oldest first. */
  getRequests<Name extends EndpointName>(name: Name): EndpointArguments<Name>[] {
    return this.requests
      .filter((request) => request.name === name)
      .map((request) => request.endpointArguments as EndpointArguments<Name>);
  }

  readonly adapter: AxiosAdapter = async (config) => {
    if (!this.isReachable) throw createUnreachableError();
    try {
      const result = await this.handleRequest(parseRequest(config));
      // axios gives a response without a body as an empty string.
      const data = result === undefined ? '' : result;
      return { data, status: 200, statusText: 'OK', headers: {}, config };
    } catch (error) {
      // The app would show a mistake in a handler as a failed request; this fails the test too.
      if (!isAxiosError(error)) console.error(error);
      throw error;
    }
  };

  private handleRequest(request: ReceivedRequest): unknown {
    this.requests.push(request);
    const handler = this.handlers[request.name as EndpointName];
    if (!handler) throw createApiError(501, { message: `No handler for ${request.name}.` });
    return handler(request.endpointArguments as never);
  }
}
