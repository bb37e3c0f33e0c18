import type {DocumentStorage} from './DocumentStorage';

// An append-only list: `NAME/length` holds the entry count, and `NAME/N` holds
// page N. An append rewrites at most one page, however long the list is.
// A log must have one writer at a time.

const PAGE_SIZE = 500;

export function getLogLengthName(logName: string): string {
  return `${logName}/length`;
}

async function readLogLength(
  storage: DocumentStorage,
  logName: string,
): Promise<number> {
  return (await storage.read<number>(getLogLengthName(logName))) ?? 0;
}

async function readPage<Entry>(
  storage: DocumentStorage,
  logName: string,
  pageIndex: number,
): Promise<Entry[]> {
  const page = await storage.read<Entry[]>(`${logName}/${pageIndex}`);
  if (!page) {
    throw new Error(`Page ${pageIndex} of ${logName} is missing`);
  }
  return page;
}

/** Reads one page per storage call, so the JS thread is free between pages. */
export async function readLog<Entry>(
  storage: DocumentStorage,
  logName: string,
  onPage: (entries: Entry[]) => void,
): Promise<void> {
  const length = await readLogLength(storage, logName);
  for (let pageIndex = 0; pageIndex * PAGE_SIZE < length; pageIndex++) {
    onPage(await readPage<Entry>(storage, logName, pageIndex));
  }
}

/** Returns the documents to write, in one transaction, to append entries. */
export async function prepareLogAppend<Entry>(
  storage: DocumentStorage,
  logName: string,
  entries: Entry[],
): Promise<Record<string, unknown>> {
  if (entries.length === 0) {
    return {};
  }
  const length = await readLogLength(storage, logName);
  let pageIndex = Math.floor(length / PAGE_SIZE);
  const partialPage =
    length % PAGE_SIZE === 0
      ? []
      : await readPage<Entry>(storage, logName, pageIndex);
  const tail = partialPage.concat(entries);

  const documents: Record<string, unknown> = {
    [getLogLengthName(logName)]: length + entries.length,
  };
  for (let start = 0; start < tail.length; start += PAGE_SIZE) {
    documents[`${logName}/${pageIndex}`] = tail.slice(start, start + PAGE_SIZE);
    pageIndex += 1;
  }
  return documents;
}
