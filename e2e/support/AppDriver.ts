import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import { buildBackup, THREE_DAYS_AFTER_QUIT } from "@/test/builders";

/** Drives the app through its screens, as a user does. */
export class AppDriver {
  constructor(public page) {
    // Playwright starts intercepting file choosers some time after the first listener is added.
    page.on("filechooser", () => undefined);
  }

  getButton(name) {
    return this.page.getByRole("button", { name, exact: true });
  }

  getField(name) {
    return this.page.getByRole("textbox", { name });
  }

  getById(testId) {
    return this.page.getByTestId(testId);
  }

  async clickButton(name) {
    await this.getButton(name).click();
  }

  /** Taps `locator`, then taps the same point again, whatever lies there by then. */
  async doubleTap(locator, { intervalMs = 250, position = undefined } = {}) {
    await locator.waitFor();
    await this.waitUntilSlideEnds();
    await locator.click({ position });
    await this.page.waitForTimeout(intervalMs);
    await this.repeatTap(intervalMs);
  }

  /** Taps where the pointer is. The app sees `intervalMs` since the last tap, however long the test has waited. */
  async repeatTap(intervalMs = 250) {
    await this.page.evaluate((value) => (window.tapIntervalMs = value), intervalMs);
    await this.page.mouse.down();
    await this.page.mouse.up();
    await this.page.evaluate(() => delete window.tapIntervalMs);
  }

  async selectOption(name) {
    await this.page.getByRole("radio", { name, exact: true }).click();
  }

  async openTab(name) {
    await this.getById(`tab-${name}`).click();
  }

  async openSetting(name) {
    await this.openTab("settings");
    await this.clickButton(new RegExp(`^${name}`));
  }

  async confirmDialog() {
    await this.getById("dialog-confirm").click();
  }

  /** React Native Web's Modal starts handling Escape when it takes the focus, one frame after it appears. */
  async dismissWithEscape(title = null) {
    const overlay = title ? `[aria-modal][aria-label="${title}"]` : "[aria-modal]";
    await expect(this.page.locator(`${overlay}[role=dialog]:focus-within`)).toHaveCount(1);
    await this.page.keyboard.press("Escape");
    await expect(this.page.locator(overlay)).toHaveCount(0);
  }

  async waitUntilOverlaysClose() {
    await expect(this.page.locator("[aria-modal]")).toHaveCount(0);
  }

  /** Resolves once the sheet has finished sliding in. */
  async waitUntilSheetOpens() {
    await this.getById("sheet-handle").hover();
    await this.waitUntilSlideEnds();
  }

  /** Resolves at once if no sheet is open. */
  async waitUntilSlideEnds() {
    const getFooterOffset = () =>
      this.getById("sheet-footer").evaluateAll((footers) =>
        Math.max(0, ...footers.map((footer) => Math.abs(window.innerHeight - footer.getBoundingClientRect().bottom)))
      );
    await expect.poll(getFooterOffset).toBeLessThan(1.5);
  }

  async expectText(text) {
    await expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  async expectFigures(textByTestId) {
    for (const [testId, text] of Object.entries(textByTestId)) await expect(this.getById(testId)).toHaveText(text);
  }

  /** Changes the browser's default font size, as its settings page does. */
  async setTextSize(percent) {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send("Page.setFontSizes", { fontSizes: { standard: (16 * percent) / 100 } });
  }

  /** Opens a fresh installation. The clock runs on from `now`. */
  async launchApp(now = THREE_DAYS_AFTER_QUIT, path = "/") {
    await this.page.clock.install({ time: now });
    await this.page.goto(path);
  }

  async launchWithBackup(backup = buildBackup(), now = THREE_DAYS_AFTER_QUIT) {
    await this.launchApp(now);
    await this.restoreBackup(backup);
  }

  async relaunchAt(now) {
    await this.page.clock.setSystemTime(now);
    await this.page.goto("/");
  }

  async chooseBackupFile(contents) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      this.getById("backup-restore").click(),
    ]);
    const buffer = Buffer.from(typeof contents === "string" ? contents : JSON.stringify(contents));
    await chooser.setFiles({ name: "backup.json", mimeType: "application/json", buffer });
  }

  async restoreBackup(contents) {
    await this.chooseBackupFile(contents);
    await this.confirmDialog();
    await expect(this.getById("today-count")).toBeVisible({ timeout: 60_000 });
    await expect(this.getById("dialog-confirm")).toHaveCount(0);
  }

  async exportBackup() {
    await this.openTab("settings");
    const [download] = await Promise.all([this.page.waitForEvent("download"), this.getById("backup-export").click()]);
    return JSON.parse(await readFile(await download.path(), "utf8"));
  }

  async fillOnboarding(modeTitle, packPrice = "8,50") {
    await this.clickButton(new RegExp(`^${modeTitle}`));
    await this.getField("Cigarettes per day").fill("20");
    await this.getField("Cigarettes per pack").fill("20");
    await this.getField("Pack price").fill(packPrice);
  }

  async selectCurrency(query, name) {
    await this.clickButton(/^Currency:/);
    await this.page.getByLabel("Search currencies").fill(query);
    await this.page.getByRole("dialog").getByRole("button", { name }).click();
  }

  async saveLogSheet() {
    await this.getById("log-save").click();
    await this.waitUntilOverlaysClose();
  }

  async logCigarette(trigger = null) {
    await this.getById("log-open").click();
    if (trigger) await this.selectOption(trigger);
    await this.saveLogSheet();
  }

  async startDelayTimer() {
    await this.getById("sos-open").click();
    await this.getById("sos-tab-delay").click();
    await this.getById("delay-start").click();
    await expect(this.getButton("Stop timer")).toBeVisible();
  }

  async tapNotification(title) {
    await this.page.evaluate((key) => window.notificationsByTitle[key].onclick(), title);
  }

  /** Needs the development build's open panel. A real widget is outside the app, so no overlay can cover it. */
  async tapWidgetButton(name) {
    await this.getById("widget-medium").getByRole("button", { name }).dispatchEvent("click");
  }

  async saveGoalForm(name, target) {
    await this.getField("Name").fill(name);
    await this.getField("Target amount").fill(target);
    await this.clickButton("Save");
    await expect(this.getById("sheet-footer")).toHaveCount(0);
  }

  async swipeDown(locator) {
    await locator.hover();
    const { x, width } = await locator.boundingBox();
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2, this.page.viewportSize().height - 1, { steps: 12 });
    await this.page.mouse.up();
  }
}
