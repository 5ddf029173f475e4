import { defineScenarios } from '../defineScenarios';

defineScenarios([
  { name: 'startup-loading', route: '/', faults: ['slowStorage'] },
  { name: 'startup-storage-error', route: '/', faults: ['failingReads'] },
  { name: 'startup-not-found', route: '/unknown', sample: 'empty' },
]);
