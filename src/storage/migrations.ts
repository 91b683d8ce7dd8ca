interface VersionedDocument extends Record<string, unknown> {
  schemaVersion: number;
}

/** Returns the document in the next version's format. The caller sets `schemaVersion`. */
export type Migration = (storedDocument: VersionedDocument) => Record<string, unknown>;

/** The step at index 0 migrates version 1 to 2, and so on. Append steps; never change one. */
export const MIGRATIONS: readonly Migration[] = [];

export const SCHEMA_VERSION = MIGRATIONS.length + 1;

/** Returns null when `storedDocument` is newer than the version that `migrations` lead to. */
export function migrateDocument(
  storedDocument: VersionedDocument,
  migrations: readonly Migration[],
): VersionedDocument | null {
  if (storedDocument.schemaVersion > migrations.length + 1) return null;

  return migrations
    .slice(storedDocument.schemaVersion - 1)
    .reduce(
      (current, migrate) => ({ ...migrate(current), schemaVersion: current.schemaVersion + 1 }),
      storedDocument,
    );
}
