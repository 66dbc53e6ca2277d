declare module 'xcode' {
  /** Beside each object, a section holds its comment as a string. */
  type Section<Entry> = Record<string, Entry | string | undefined>;
  type FileOrGroup = { path?: string; sourceTree: string; children?: { value: string }[] };

  type Project = {
    hash: {
      project: {
        objects: Record<'PBXFileReference' | 'PBXGroup' | 'PBXVariantGroup', Section<FileOrGroup>>;
      };
    };
    getFirstProject(): { firstProject: { mainGroup: string } };
  };

  export function project(file: string): { parseSync(): Project };
}
