import * as v from 'valibot';

/** `path` is the field's name within the checked object, such as `amounts.phe_mg`. */
export type FieldIssue = { path: string; message: string };

/** A schema action for a rule that reads several fields and decides which ones to mark. */
export function checkFields<Values>(
  findIssues: (values: Values) => FieldIssue[],
): v.RawCheckAction<Values> {
  return v.rawCheck(({ dataset, addIssue }) => {
    if (!dataset.typed) return;
    for (const { path, message } of findIssues(dataset.value)) {
      addIssue({
        message,
        path: [{ type: 'unknown', origin: 'value', input: dataset.value, key: path, value: null }],
      });
    }
  });
}

export function listFieldIssues(schema: v.GenericSchema, values: unknown): FieldIssue[] {
  const { issues = [] } = v.safeParse(schema, values);
  return issues.map((issue) => ({ path: v.getDotPath(issue) ?? '', message: issue.message }));
}
