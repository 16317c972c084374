import { Paths } from 'expo-file-system';

/** Exports that went to the share sheet, and the folder where the picker copies what it picked. */
const PERSONAL = /\.(csv|json)$|^DocumentPicker$/;

/** Removes the copies of a person's files that sharing and picking leave in the app's cache. */
export default async function clearFileCopies(): Promise<void> {
  Paths.cache
    .list()
    .filter(({ name }) => PERSONAL.test(name))
    .forEach(copy => copy.delete());
}
