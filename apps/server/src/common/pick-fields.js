export function pickFields(source, fieldNames) {
  return Object.fromEntries(fieldNames.map((name) => [name, source[name]]));
}
