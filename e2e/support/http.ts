import { operations, PATH_PARAMETER_PATTERN } from '../../mobile/dev/api/operations';
import type { EndpointArguments, EndpointName, EndpointResult } from '../../mobile/dev/api/types';
import type { Session } from '../../mobile/src/lib/api/generated';
import { apiUrl } from './settings';

export function sendRequest(
  method: string,
  path: string,
  body?: unknown,
  token?: string,
): Promise<Response> {
  return fetch(`${apiUrl}${path}`, {
    method: method.toUpperCase(),
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
}

/** Returns the JSON body of `response`, or throws if it is a refusal. */
export async function readResult<Result>(response: Response): Promise<Result> {
  const text = await response.text();
  if (!response.ok) throw new Error(`${response.url} answered ${response.status}: ${text}`);
  return JSON.parse(text || 'null');
}

/** Sends a request to the endpoint `name`, and returns the response whatever its status. */
export function requestApi<Name extends EndpointName>(
  session: Session | null,
  name: Name,
  endpointArguments: EndpointArguments<Name>,
): Promise<Response> {
  const operation = operations.find((candidate) => candidate.name === name);
  if (!operation) throw new Error(`openapi.yaml has no operation named ${name}.`);

  const { body, ...parameters } = (endpointArguments ?? {}) as Record<string, string>;
  const query = new URLSearchParams(parameters);
  const path = operation.pathTemplate.replace(PATH_PARAMETER_PATTERN, (_match, parameterName) => {
    query.delete(parameterName);
    return encodeURIComponent(String(parameters[parameterName]));
  });
  return sendRequest(operation.method, `/api/v1${path}?${query}`, body, session?.token);
}

/** Calls the endpoint `name` as the user of `session`, and returns its result. */
export async function callApi<Name extends EndpointName>(
  session: Session | null,
  name: Name,
  endpointArguments: EndpointArguments<Name>,
): Promise<EndpointResult<Name>> {
  return readResult(await requestApi(session, name, endpointArguments));
}
