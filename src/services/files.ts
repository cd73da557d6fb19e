/** A file that the platform can read through uri. The uri is valid only until the app restarts. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface PickedFile extends LocalFile {
  byteCount: number;
}

export interface FileWriter {
  append(bytes: Uint8Array): Promise<void>;
  close(): Promise<LocalFile>;
}

/** Private app files. A path is relative, such as `directory/name.pdf`, because the root can move. */
export interface FileService {
  /** Copies source to path, creating its directory, and returns the hex SHA-256 of the content. */
  importFile(source: LocalFile, path: string): Promise<{ byteCount: number; sha256: string }>;
  /** Writes path only when the whole download succeeds. Rejects with an ApiError or a NetworkError. */
  downloadFile(url: string, headers: Record<string, string>, path: string): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  getUri(path: string): Promise<string>;
  /** Reads path in bounded chunks, and waits for onChunk before it reads the next. */
  readChunks(path: string, onChunk: (bytes: Uint8Array) => Promise<void>): Promise<void>;
  /** Returns the names of the files in directory, or none when it is missing. */
  listFileNames(directory: string): Promise<string[]>;
  /** Does nothing when path is missing. */
  removeFile(path: string): Promise<void>;
  /** Creates a file for sharing, which clearTemporaryFiles or the system removes later. */
  createTemporaryFile(name: string, mimeType: string): Promise<FileWriter>;
  /** Removes a file that a picker or createTemporaryFile returned. Does nothing when it is missing. */
  removeTemporaryFile(file: LocalFile): Promise<void>;
  /** Removes exports, printed PDFs and the copies that pickers leave behind. */
  clearTemporaryFiles(): Promise<void>;
  /** Adds file as the part named "file". The phone and the browser build that part differently. */
  appendFilePart(form: FormData, file: LocalFile): Promise<void>;
  openInViewer(file: LocalFile): Promise<void>;
}

/** The user has not allowed the app to use the camera. */
export class CameraDeniedError extends Error {}

/** Each picker resolves to a temporary copy, which the caller removes, or to null when the user cancels. */
export interface Pickers {
  pickDocument(kinds: ('pdf' | 'email')[]): Promise<PickedFile | null>;
  /** Returns a compressed JPEG. Rejects with a CameraDeniedError when the camera is not allowed. */
  pickPhoto(source: 'camera' | 'library'): Promise<PickedFile | null>;
}
