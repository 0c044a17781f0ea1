import fc from 'fast-check';

import { callCore } from './coreProcess';

const SEED = 478;

interface Rule<Input, Answer> {
  /** A case of RuleCall.swift. */
  call: string;
  count: number;
  input: fc.Arbitrary<Input>;
  answer: (input: Input) => Answer;
  /** Pieces of JSON that some answer must hold, so that the inputs are known to reach each case. */
  reaches: string[];
}

// Edit ids are random, and JSON knows no −0 or undefined.
const plain = (value: unknown): unknown =>
  JSON.parse(JSON.stringify(value ?? null).replace(/"editId":"[\w-]{21}"/g, '"editId":"new"'));

export const agree = <Input, Answer>(title: string, rule: Rule<Input, Answer>) =>
  test(`Swift agrees on ${title} (${rule.count} vectors)`, () => {
    const unreached = new Set(rule.reaches);
    for (const input of fc.sample(rule.input, {
      seed: SEED,
      numRuns: rule.count,
      unbiased: true,
    })) {
      const expected = plain(rule.answer(input));
      const actual = plain(callCore('rule', { [rule.call]: input }));
      expect({ input, answer: actual }).toEqual({ input, answer: expected });
      const text = JSON.stringify(expected);
      for (const piece of unreached) if (text.includes(piece)) unreached.delete(piece);
    }
    expect([...unreached]).toEqual([]);
  });
