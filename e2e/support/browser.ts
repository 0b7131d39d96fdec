/** Access to browser state that no screen shows. */
import { expect } from "@playwright/test";
import initSqlJs from "sql.js";

/** expo-sqlite prefixes each file in its pool with a header that holds the file's name. */
const POOL_HEADER_BYTES = 4096;
/** The position of `user_version` in an SQLite header. */
export const USER_VERSION_OFFSET = 60;
/** The empty icon stops the browser from requesting /favicon.ico. */
const BLANK_PAGE = '<link rel="icon" href="data:," />';

export function setPageVisibility(page, state) {
  return page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, state);
}

/** Returns the computed colors of every element in the front screen and the tab bar, in document order. */
export function listElementColors(page) {
  const properties = ["color", "backgroundColor", "backgroundImage", "borderColor", "fill", "stroke", "stopColor"];
  return page
    .getByRole("main")
    .or(page.getByRole("navigation"))
    .locator("*")
    .evaluateAll(
      (elements, names) => elements.map((element) => names.map((name) => getComputedStyle(element)[name]).join(" | ")),
      properties
    );
}

/** Returns each file of the origin private file system, with its bytes as a Latin-1 string. */
export function readStoredFiles(page) {
  return page.evaluate(async () => {
    const files = [];
    const directories = [["", await navigator.storage.getDirectory()]];
    for (const [path, directory] of directories) {
      for await (const [name, handle] of directory) {
        if (handle.kind === "directory") {
          directories.push([`${path}${name}/`, handle]);
        } else {
          const bytes = new Uint8Array(await (await handle.getFile()).arrayBuffer());
          files.push({ path, name, text: Array.from(bytes, (byte) => String.fromCharCode(byte)).join("") });
        }
      }
    }
    return files;
  });
}

export async function readStoredText(page) {
  return (await readStoredFiles(page)).map(({ text }) => text).join("");
}

export async function readDatabaseFile(page) {
  return (await readStoredFiles(page)).find(({ path, text }) => path === "expo-sqlite/" && text.includes("unlit.db\0"));
}

export async function listTableRowCounts(page) {
  const { Database } = await initSqlJs();
  const database = new Database(Buffer.from((await readDatabaseFile(page)).text.slice(POOL_HEADER_BYTES), "latin1"));
  const [tables] = database.exec("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return tables.values.map(([name]) => database.exec(`SELECT count(*) FROM ${name}`)[0].values[0][0]);
}

/** Closes the app, then overwrites the database from `offset` with `bytes`. */
export async function overwriteDatabaseBytes(page, offset, bytes) {
  await page.route("/blank", (route) => route.fulfill({ contentType: "text/html", body: BLANK_PAGE }));
  await page.goto("/blank");
  const { name } = await readDatabaseFile(page);
  await expect(() =>
    page.evaluate(
      async ([fileName, position, data]) => {
        const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
        const writable = await (await pool.getFileHandle(fileName)).createWritable({ keepExistingData: true });
        await writable.write({ type: "write", position, data: new Uint8Array(data) });
        await writable.close();
      },
      [name, POOL_HEADER_BYTES + offset, bytes]
    )
  ).toPass();
}
