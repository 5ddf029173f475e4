import { defineScenarios } from '../defineScenarios';

defineScenarios([
  { name: 'welcome', route: '/welcome' },
  { name: 'welcome-invited', route: '/join?code=K7M4QX' },
  {
    name: 'welcome-invalid-name',
    route: '/welcome',
    steps: (page) => page.getByRole('button', { name: 'Get started' }).click(),
  },
  {
    name: 'welcome-save-failed',
    route: '/welcome',
    faults: ['failingWrites'],
    async steps(page) {
      await page.getByLabel('Your name').fill('Coach Dana');
      await page.getByRole('radio', { name: 'Coach' }).click();
      await page.getByRole('button', { name: 'Get started' }).click();
    },
  },
]);
