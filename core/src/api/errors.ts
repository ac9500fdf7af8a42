import { z } from 'zod';

const STATUS_BY_CODE = {
  invalid: 400,
  signedOut: 401,
  forbidden: 403,
  suspended: 403,
  leaving: 403,
  notFound: 404,
  conflict: 409,
  erased: 410,
  tooLarge: 413,
  unsupported: 415,
  rateLimited: 429,
  internal: 500,
  unavailable: 503,
  /** Made by clients when no answer of ours arrived. */
  offline: 0,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_CODE;

export const errorBodySchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(STATUS_BY_CODE) as ErrorCode[]),
      message: z.string().describe('A sentence to show to the runner.'),
      field: z.string().optional().describe('The input that the message belongs beside.'),
      retryAfterS: z.number().optional(),
    }),
  })
  .meta({ id: 'Error' });

export type ErrorBody = z.infer<typeof errorBodySchema>;
type ErrorDetails = Omit<ErrorBody['error'], 'code' | 'message'>;

/** The one shape of failure: the server throws it, and clients throw it again. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }

  /** An answer that is not ours, such as a proxy's or a Wi-Fi portal's, says nothing about the call. */
  static fromBody(body: unknown): ApiError {
    const parsed = errorBodySchema.safeParse(body);
    if (!parsed.success) return unreachable();
    const { code, message, ...details } = parsed.data.error;
    return new ApiError(code, message, details);
  }

  get status(): number {
    return STATUS_BY_CODE[this.code];
  }

  toBody(): ErrorBody {
    return { error: { code: this.code, message: this.message, ...this.details } };
  }
}

export function unreachable(): ApiError {
  return new ApiError('offline', 'Can’t reach Lamppost. Check your connection and try again.');
}

/** Also the answer for what exists but is hidden from the viewer. */
export function notFound(thing: string): ApiError {
  return new ApiError('notFound', `This ${thing} isn’t available.`);
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** A sentence for the runner, whatever was thrown. */
export function messageOf(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Please try again.';
}

/** Parses with a schema, or throws the first problem as an `invalid` error that names its field. */
export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  const { path = [], message = 'Invalid input' } = parsed.error.issues[0] ?? {};
  const field = path.join('.') || undefined;
  // Our own messages are whole sentences. Zod's do not say which input they mean.
  const sentence = message.endsWith('.') ? message : `${field ?? 'Request'}: ${message}.`;
  throw new ApiError('invalid', sentence, { field });
}
