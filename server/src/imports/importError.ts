export interface RowProblem {
  line: number;
  column?: string;
  message: string;
}

/** A file that was refused. The import's transaction rolls back. */
export class ImportError extends Error {
  override readonly name = 'ImportError';
}

function formatProblem({line, column, message}: RowProblem): string {
  return `line ${line}${column ? `, column ${column}` : ''}: ${message}`;
}

/** Throws an `ImportError` that lists every problem, in line order. */
export function assertNoProblems(problems: RowProblem[]): void {
  if (problems.length > 0) {
    throw new ImportError(
      problems
        .toSorted((first, second) => first.line - second.line)
        .map(formatProblem)
        .join('\n'),
    );
  }
}
