import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

type SharedFile = { name: string; mimeType: string; content: ArrayBuffer };

const SHARED_DIRECTORY_NAME = 'exports';

export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(content));
  await shareAsync(file.uri, { mimeType });
}

/** A shared file outlives its share sheet, because the receiving app may read it later. */
export function deleteSharedFiles(): void {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

type FormFile = Blob | { uri: string; name: string; type: string };

declare global {
  // React Native's FormData uploads a file from its URI, which the DOM types do not declare.
  interface FormData {
    append(name: string, file: FormFile): void;
  }
}

export type PickedFile = {
  byteCount: number;
  formValue: FormFile;
  /** Deletes the picker's copy in the cache directory. The user's file stays. */
  deleteCopy: () => void;
};

/** Opens the document picker. Resolves to null when the user cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  // No MIME type filter, because phones register no type for .opml and would disable those files.
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  return {
    byteCount: asset.size ?? copy.size,
    // Android refuses a part without a type. The server detects the format from the content.
    formValue: { uri: asset.uri, name: asset.name, type: 'application/octet-stream' },
    deleteCopy() {
      if (copy.exists) copy.delete();
    },
  };
}
