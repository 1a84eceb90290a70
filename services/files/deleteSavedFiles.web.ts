/** In a browser, saveFile keeps no copy of a download. */
export async function deleteSavedFiles(): Promise<void> {}
