import type { Page } from '@playwright/test';

/** Those of the words that can be read in anything the app has stored. It leaves the app. */
export const readableWords = async (page: Page, words: string[]) => {
  // The app holds its files locked, so read them from another page of its origin.
  await page.goto('/metadata.json');
  return page.evaluate(async (wanted) => {
    const texts = [JSON.stringify([localStorage, sessionStorage])];
    const readFolder = async (folder) => {
      for await (const entry of folder.values()) {
        if (entry.kind === 'directory') await readFolder(entry);
        else texts.push(await (await entry.getFile()).text());
      }
    };
    await readFolder(await navigator.storage.getDirectory());
    if ((await indexedDB.databases()).length + (await caches.keys()).length > 0)
      throw new Error('The app uses storage that this check does not read');
    return wanted.filter((word) => texts.some((text) => text.includes(word)));
  }, words);
};
