declare module 'xcode' {
  interface ObjectReference {
    value: string;
  }

  /** String values keep the quotation marks that they have in project.pbxproj. */
  export interface ProjectObject {
    path?: string;
    children?: ObjectReference[];
    files?: ObjectReference[];
    fileRef?: string;
  }

  interface Project {
    /** `objects` is keyed by isa, then by object ID. */
    hash: { project: { objects: Record<string, Record<string, ProjectObject>> } };
    parseSync(): Project;
    pbxGroupByName(name: string): ProjectObject;
  }

  export function project(pbxprojPath: string): Project;
}
