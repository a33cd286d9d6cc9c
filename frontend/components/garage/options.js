/** Options for chips or a select, from a list of values whose words are under `prefix`. */
export const optionsOf = (values, prefix, t) =>
  values.map((value) => ({ value, label: t(`${prefix}.${value}`) }));
