/** expo-file-system does not run in a browser, so there a replay refers to the file where it lies. */
export const copyingMediaStore = undefined;
