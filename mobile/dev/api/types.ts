import type { api, User } from '@/lib/api/generated';

type Endpoints = typeof api.endpoints;

export type EndpointName = keyof Endpoints;
export type EndpointArguments<Name extends EndpointName> = Endpoints[Name]['Types']['QueryArg'];
export type EndpointResult<Name extends EndpointName> = Endpoints[Name]['Types']['ResultType'];

/** A handler returns the response body, or throws one of the errors of ./errors. */
export type Handlers = {
  [Name in EndpointName]?: (
    request: EndpointArguments<Name>,
  ) => EndpointResult<Name> | Promise<EndpointResult<Name>>;
};

/** Creates a feature's default handlers for one test. */
export type HandlerFactory = (context: { user: User }) => Handlers;
