import { Paths } from 'expo-file-system';

/** Exports that went to the share sheet, and the folders that the picker and the printer write to. */
const PERSONAL = /\.(csv|json|pdf)$|^(DocumentPicker|Print)$/;

/** Removes the copies of a person's files that sharing and picking leave in the app's cache. */
export default async function clearFileCopies(): Promise<void> {
  Paths.cache
    .list()
    .filter(({ name }) => PERSONAL.test(name))
    .forEach(copy => copy.delete());
}
