/** Joins `pages` without the repeats that a new result causes by shifting the page boundaries. */
export function listDistinctResults<Result extends { id: string }>(
  pages: readonly { results: Result[] }[],
): Result[] {
  const results = pages.flatMap((page) => page.results);
  return [...new Map(results.map((result) => [result.id, result])).values()];
}
