import { File, Paths } from 'expo-file-system';

/** The picker and the manipulator leave copies in the cache, with the plate still readable. */
export function discardCopy(uri: string) {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}
