/**
 * Puts a failed save's messages beside their fields, through react-hook-form's `setError`.
 * Returns the message to show above the form, or null when the fields say it all.
 * Give `fieldNames` when the server may name a field that the form does not show.
 */
export function applyFormErrors(error, setError, fieldNames) {
  const shown = Object.entries(error.fields ?? {}).filter(
    ([name]) => !fieldNames || fieldNames.includes(name),
  );
  shown.forEach(([name, message], index) =>
    setError(name, { type: 'server', message }, { shouldFocus: index === 0 }),
  );
  return shown.length > 0 ? null : error.message;
}
