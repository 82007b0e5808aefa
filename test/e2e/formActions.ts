import {pressButton} from './appActions';

/** `scope` is a page or a locator. */
export async function fillFields(scope, textByLabel) {
  for (const [name, text] of Object.entries(textByLabel)) {
    await scope.getByRole('textbox', {name, exact: true}).fill(text);
  }
}

/** Fills the sheet named `title`, saves it and waits until it closes. */
export async function submitSheet(page, title, textByLabel = {}) {
  const sheet = page.getByRole('dialog', {name: title});
  await fillFields(sheet, textByLabel);
  await pressButton(sheet, 'Save');
  await sheet.waitFor({state: 'detached'});
}
