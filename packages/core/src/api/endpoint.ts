import { object } from 'yup';

/** The methods that yup's object and lazy schemas have in common. */
export interface InputSchema<Input> {
  /** yup's type-level marker of the validated value, as read by `InferType`. */
  readonly __outputType: Input;
  validateSync(input: unknown, options: { strict: boolean }): unknown;
  cast(input: unknown, options: { stripUnknown: boolean }): NoInfer<Input>;
}

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Each `:name` segment is filled from the input field of that name. */
  path: string;
  /** The path parameters, merged with the query string (GET and DELETE; strings only) or the JSON body. */
  input: InputSchema<object>;
  output: OutputType<unknown>;
  /** Whether the endpoint answers without a session token. */
  isPublic?: true;
}

/** Carries a response type through the endpoint table; it has no run-time content. */
export interface OutputType<Output> {
  readonly type?: Output;
}

export type InputOf<Definition extends Endpoint> = Definition['input']['__outputType'];
export type OutputOf<Definition extends Endpoint> =
  Definition['output'] extends OutputType<infer Output> ? Output : never;

/** Declares the response body. Without a type argument, the endpoint answers 204. */
export function declareOutput<Output = void>(): OutputType<Output> {
  return {};
}

export const emptyInputSchema = object({});

export function hasRequestBody({ method }: Pick<Endpoint, 'method'>): boolean {
  return method !== 'GET' && method !== 'DELETE';
}
