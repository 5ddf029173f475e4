import { clickButton, defineScenarios } from '../defineScenarios';

const settings = { route: '/settings', sample: 'one-rep' };
const displayName = { route: '/settings/display-name', sample: 'one-rep' };
const outcomeLabels = { route: '/settings/outcome-labels', sample: 'one-rep' };

defineScenarios([
  { name: 'settings', ...settings },
  { name: 'settings-long-names', ...settings, sample: 'long-names' },
  {
    name: 'settings-scrolled',
    ...settings,
    steps: (page) => page.getByRole('button', { name: 'Delete all data' }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'settings-save-failed',
    ...settings,
    faults: ['failingWrites'],
    steps: (page) => page.getByRole('radio', { name: 'Coach' }).click(),
  },
  { name: 'settings-week-start', ...settings, steps: (page) => clickButton(page, /^Week starts/) },
  {
    name: 'settings-season-start',
    ...settings,
    steps: (page) => clickButton(page, /^Season starts/),
  },
  { name: 'settings-delete-all', ...settings, steps: (page) => clickButton(page, /^Delete all/) },
  { name: 'settings-display-name', ...displayName },
  {
    name: 'settings-discard-changes',
    ...displayName,
    async steps(page) {
      await page.getByLabel('Your name').fill('Coach Dana');
      await clickButton(page, 'Close');
    },
  },
  { name: 'settings-labels', ...outcomeLabels },
  {
    name: 'settings-labels-invalid',
    ...outcomeLabels,
    async steps(page) {
      await page.getByRole('textbox', { name: 'Hit' }).fill('Absolutely stuck it cold');
      await page.getByRole('textbox', { name: 'Building fall' }).fill('Major fall');
      await clickButton(page, 'Save');
    },
  },
  { name: 'settings-privacy', route: '/settings/privacy', sample: 'one-rep' },
]);
