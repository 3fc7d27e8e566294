export async function countRows(query) {
  const [{ count }] = await query.count();
  return Number(count);
}
