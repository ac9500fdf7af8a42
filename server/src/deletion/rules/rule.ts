/** The parts of "Download my data". */
export type ExportSection =
  | 'account'
  | 'runs'
  | 'stations'
  | 'cheers'
  | 'comments'
  | 'following'
  | 'contacts'
  | 'notifications'
  | 'reports'
  | 'cards';

/** What erasure does about a column that holds an id. */
export type ColumnRule =
  /** It is the runner's id, and the row goes. */
  | 'delete'
  /** It is the runner's id, and the row stays without it. */
  | 'unlink'
  /** It is the id of a run of theirs, and the row goes. One run may have very many such rows. */
  | 'deleteWithRun'
  /** It is the id of a row that erasure may remove, and its foreign key does the rest. */
  | 'followsKey'
  /** It lists the runners in someone's export, which is built again as erasure ends. */
  | 'rebuild'
  /** It is the id of something that is no runner and outlasts them, or has no table. */
  | 'namesNobody';

export interface TableRule {
  /** A rule for every id but the row's own. A table without any says why it needs none. */
  erasure: Record<string, ColumnRule> | string;
  /** All that is left of an unlinked row, so that a new column is not kept by oversight. */
  keeps?: string[];
  /** What takes the place of the runner's words in an unlinked row. */
  overwrites?: Record<string, string>;
  /** Jobs carry the ids of its rows, and go with them. */
  hasJobs?: true;
  export: ExportSection | { omitted: string };
}

export interface FileStoreRule {
  /** Every store lies in the runner's folder, which goes whole. */
  erasure: 'delete';
  export: { folder: string } | { omitted: string };
}
