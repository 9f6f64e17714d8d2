/** An edit sends only these, so that it does not undo a colleague's edit of another field. */
export function getChangedValues<Values extends object>(
  initialValues: NoInfer<Values>,
  values: Values,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(initialValues[name as keyof Values]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
