/** The outcome of an operation that can fail. A `Failure` with several causes is tagged by `kind`. */
export type Result<Value, Failure> = { ok: true; value: Value } | { ok: false; failure: Failure };
