/** "1 drink", "3 drinks" */
export default function counted(
  count: number,
  one: string,
  many = `${one}s`,
): string {
  return `${count} ${count === 1 ? one : many}`;
}
