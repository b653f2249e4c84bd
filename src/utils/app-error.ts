export type ErrorParams = Record<string, string | number>;

/**
 * An expected refusal. The UI translates `code` with `params`; `message` is for
 * developers and must not contain customer data.
 */
export class AppError extends Error {
  readonly code: string;
  readonly params: ErrorParams;

  constructor(code: string, message: string, params: ErrorParams = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.params = params;
  }
}
