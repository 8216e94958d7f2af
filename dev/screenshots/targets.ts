/** Finds elements through the app's translations. The topmost screen is last in the document. */
import type { ParseKeys } from 'i18next';
import type { Page } from 'playwright-core';

import type { Language } from '../../src/domain/api.generated';
import { locales } from '../../src/i18n/locale';

import type { Target } from './scene';

export type Role = Parameters<Page['getByRole']>[0];

/** Returns the translation as a regular expression in which each placeholder matches any text. */
function createPattern(language: Language, key: ParseKeys, count?: number): string {
  return String(locales[language].t(key, { count }))
    .split(/{{\w+}}/)
    .map((text) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'))
    .join('.+');
}

export function findText(key: ParseKeys, count?: number): Target {
  return ({ page, language }) =>
    page
      .getByText(new RegExp(`^${createPattern(language, key, count)}$`))
      .filter({ visible: true })
      .last();
}

/** Finds text that comes from the server or from an earlier step. */
export function findLiteralText(text: string | RegExp): Target {
  return ({ page }) => page.getByText(text).filter({ visible: true }).last();
}

/** Also matches a label that ends with the control's value, such as "Sort by: Deadline". */
export function findControl(key: ParseKeys, role: Role = 'button'): Target {
  return ({ page, language }) =>
    page.getByRole(role, { name: new RegExp(`^${createPattern(language, key)}(: .+)?$`) }).last();
}

export function findField(key: ParseKeys): Target {
  return ({ page, language }) =>
    page.getByLabel(new RegExp(`^${createPattern(language, key)}$`)).last();
}

export function findParent(target: Target): Target {
  return (context) => target(context).locator('..');
}

export function findSkeleton(): Target {
  return findControl('common.loading', 'progressbar');
}

export function findFirstMatch(): Target {
  return ({ page }) => page.getByTestId('match-card').filter({ visible: true }).first();
}
