type OneOfEach<Choices extends Record<string, readonly unknown[]>> = { [Key in keyof Choices]: Choices[Key][number] };

/** Every way of choosing one value for each key. */
export function combinations<Choices extends Record<string, readonly unknown[]>>(choices: Choices) {
  return Object.entries(choices).reduce<object[]>(
    (rows, [key, values]) => rows.flatMap((row) => values.map((value) => ({ ...row, [key]: value }))),
    [{}],
  ) as OneOfEach<Choices>[];
}
