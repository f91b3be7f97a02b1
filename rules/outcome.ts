/** What a rule or an action resolves to. A refusal is a value, so that it can carry its cause. */
export type Outcome<Value, Refusal> = { ok: true; value: Value } | { ok: false; refusal: Refusal };

export function accept<Value>(value: Value): Outcome<Value, never> {
  return { ok: true, value };
}

export function refuse<const Refusal>(refusal: Refusal): Outcome<never, Refusal> {
  return { ok: false, refusal };
}
