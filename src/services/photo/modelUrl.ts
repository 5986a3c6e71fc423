import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { modelAssets } from './modelAssets';
import type { ModelFile } from './types';

/** A web view may not fetch the app's files, so it is handed their bytes. */
export async function modelUrl(file: ModelFile): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(modelAssets[file]).downloadAsync();
  return `data:application/octet-stream;base64,${await new File(localUri ?? uri).base64()}`;
}
