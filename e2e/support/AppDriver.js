import fs from 'node:fs';

/** Operates the app as a user would: by role and accessible name, with touch input. */
export class AppDriver {
  constructor(page) {
    this.page = page;
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** The last match is the one on the topmost layer. */
  getButton(name) {
    return this.getControl('button', name).last();
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getTextBox(label) {
    return this.getControl('textbox', label);
  }

  /** The row of Item Detail for the field `label`. */
  getDetailRow(label) {
    return this.page.getByRole('listitem').filter({ has: this.page.getByText(label, { exact: true }) });
  }

  /** The accessible names of the drawn list rows, in screen order. Rows are recycled, so DOM order differs. */
  getItemLabels() {
    return this.page
      .getByTestId('item-list')
      .locator('[aria-label]')
      .filter({ visible: true })
      .evaluateAll((rows) =>
        rows
          .filter((row) => row.ariaLabel)
          .map((row) => ({ label: row.ariaLabel, box: row.getBoundingClientRect() }))
          .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
          .map(({ label }) => label),
      );
  }

  async getItemTitles() {
    return (await this.getItemLabels()).map((label) => label.split(', ')[0]);
  }

  async openApp(query = '') {
    await this.page.goto(`/${query}`);
    await this.getButton('New collection').waitFor({ timeout: 30_000 });
  }

  /** Closes the app and deletes its database and photos, as uninstalling does. */
  async deleteAppData() {
    await this.page.goto('/metadata.json');
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Storage.clearDataForOrigin', {
      origin: new URL(this.page.url()).origin,
      storageTypes: 'file_systems',
    });
    await session.send('Page.resetNavigationHistory');
    await session.detach();
  }

  tapButton(name) {
    return this.getButton(name).tap();
  }

  tapControl(role, name) {
    return this.getControl(role, name).tap();
  }

  async chooseMenuEntry(name) {
    await this.tapButton('Menu');
    await this.page.getByTestId('menu-surface').getByRole('button', { name, exact: true }).tap();
  }

  enterSearch(text) {
    return this.page.getByRole('searchbox').fill(text);
  }

  async fillFields(textsByLabel) {
    for (const [label, text] of Object.entries(textsByLabel)) await this.getTextBox(label).fill(text);
  }

  /** Answers the file picker that `openPicker` opens. `file` is a path, or `{ name, mimeType, buffer }`. */
  async pickFile(openPicker, file) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await chooser.setFiles(file);
  }

  /** Returns `{ name, mimeType, buffer }` of the file that `startDownload` shares. */
  async receiveFile(startDownload) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), startDownload()]);
    return {
      name: download.suggestedFilename(),
      mimeType: 'application/octet-stream',
      buffer: fs.readFileSync(await download.path()),
    };
  }

  async addField({ label, type, isRequired }) {
    await this.tapButton('Add field');
    await this.fillFields({ Label: label });
    await this.tapControl('radio', type);
    if (isRequired) await this.tapControl('switch', 'Required');
    await this.tapButton('Add field');
    await this.page.getByRole('dialog').waitFor({ state: 'detached' });
  }

  async createCollection(name, fields = []) {
    await this.tapButton('New collection');
    await this.fillFields({ Name: name });
    for (const field of fields) await this.addField(field);
    await this.tapButton('Save');
    await this.getButton(`${name} · 0 items`).waitFor();
  }

  openCollection(name) {
    return this.tapButton(new RegExp(`^${name} · `));
  }

  openItem(title) {
    return this.tapButton(new RegExp(`^${title}(,|$)`));
  }

  async chooseBackupFile(file) {
    await this.chooseMenuEntry('Backup & Restore');
    await this.pickFile(() => this.tapButton('Choose a backup file'), file);
  }

  /** From the empty Home screen, restores the backup `file`. */
  async restoreBackup(file) {
    await this.tapButton('Restore a backup');
    await this.pickFile(() => this.tapButton('Choose a backup file'), file);
    await this.tapButton(/^Replace all /);
    await this.tapButton('Replace all');
    await this.getButton('New collection').waitFor();
  }

  /** The stored photos, each as `{ base64, width, height }`. */
  readStoredPhotos() {
    return this.page.evaluate(async () => {
      const root = await (await navigator.storage.getDirectory()).getDirectoryHandle('files');
      const photos = [];
      for await (const handle of (await root.getDirectoryHandle('photos')).values()) {
        const file = await handle.getFile();
        const { width, height } = await createImageBitmap(file);
        const binary = Array.from(new Uint8Array(await file.arrayBuffer()), (byte) => String.fromCharCode(byte)).join(
          '',
        );
        photos.push({ base64: btoa(binary), width, height });
      }
      return photos;
    });
  }

  countStoredPhotos() {
    return this.page.evaluate(async () => {
      const root = await (await navigator.storage.getDirectory()).getDirectoryHandle('files');
      return (await Array.fromAsync((await root.getDirectoryHandle('photos')).keys())).length;
    });
  }
}
