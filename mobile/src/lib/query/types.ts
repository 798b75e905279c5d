/** The part of an RTK Query hook's result that screens depend on. */
export interface QueryResult<Data = unknown> {
  data?: Data;
  currentData?: Data;
  error?: unknown;
  endpointName?: string;
  originalArgs?: unknown;
  fulfilledTimeStamp?: number;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch: () => PromiseLike<unknown>;
}
