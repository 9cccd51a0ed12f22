import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type SharedFile = { name: string; mimeType: string; content: ArrayBuffer };

export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(content));
  await shareAsync(file.uri, { mimeType });
}

declare global {
  // React Native's FormData uploads a file from its URI, which the DOM types do not declare.
  interface FormData {
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

/** Opens the document picker. Resolves to a form with the file in `fieldName`, or null on cancel. */
export async function pickFileForUpload(fieldName: string): Promise<FormData | null> {
  // No MIME type filter, because phones register no type for .opml and would disable those files.
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return null;
  const form = new FormData();
  form.append(fieldName, {
    uri: asset.uri,
    name: asset.name,
    type: asset.mimeType ?? 'application/octet-stream',
  });
  return form;
}
