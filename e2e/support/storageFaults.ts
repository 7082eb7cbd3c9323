import type { Page } from '@playwright/test';

/** Makes the real SQLite in the page's worker fail. Call before the page loads. */
export const controlStorage = async (page: Page) => {
  await page.addInitScript(() => {
    const post = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message) {
      const { nativeDatabaseId, source } = message.data;
      window.runSql = (sql) =>
        post.call(this, {
          type: 'exec',
          id: -1,
          data: { nativeDatabaseId, source: sql },
        });
      if (sessionStorage.failReads && source?.startsWith('SELECT'))
        message.data.source = 'SELECT * FROM missing';
      post.call(this, message);
    };
  });
  const runSql = (sql: string) =>
    page.evaluate((source) => window.runSql(source), sql);
  return {
    runSql,
    failWrites: (fail: boolean) => runSql(`PRAGMA query_only = ${fail}`),
    /** Holds across a reload. */
    failReads: (fail: boolean) =>
      page.evaluate(
        (on) => void (sessionStorage.failReads = on ? 'yes' : ''),
        fail
      ),
  };
};
