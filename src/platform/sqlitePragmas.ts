/** The settings of every connection on a phone. */
export const SQLITE_PRAGMAS = [
  // Halves the writes of a large commit. It applies only to a new file, and only before WAL is set.
  'page_size = 8192',
  'journal_mode = WAL',
  'synchronous = FULL',
  'foreign_keys = ON',
  // Overwrites the rows of a case that the member has lost, which would stay in free pages.
  'secure_delete = ON',
  // The library gives SQLite no directory for temporary files, and Android does not guarantee one.
  // VACUUM, large sorts and large statement journals would fail with a disk I/O error.
  'temp_store = MEMORY',
  // 16 MB holds a pull page's changes. With the default 2 MB they spill to disk before the commit.
  'cache_size = -16000',
];
