import { fireEvent, screen } from '@testing-library/react-native';
import Papa from 'papaparse';

import { createTestServices } from '@/test/support/createTestServices';
import { pressControl } from '@/test/support/interactions';
import { tapOutcome } from '@/test/support/logScreen';
import { advanceTime, renderApp } from '@/test/support/renderApp';

describe('acceptance check 7: the hit label is renamed to "Stuck"', () => {
  async function renameHitLabel() {
    const { storage, addTarget } = await createTestServices();
    await addTarget('Lib');
    const { device } = await renderApp({ storage, route: '/settings' });
    await pressControl('Outcome labels');
    fireEvent.changeText(screen.getByDisplayValue('Hit'), 'Stuck');
    await pressControl('Save');
    fireEvent.press(screen.getByLabelText('Log tab'));
    await advanceTime();
    return device;
  }

  it('shows "Stuck" on the button', async () => {
    await renameHitLabel();
    expect(screen.getByLabelText('Stuck')).toHaveTextContent(/Stuck/);
  });

  it('exports a hit with outcome "hit" and label "Stuck"', async () => {
    const device = await renameHitLabel();
    await tapOutcome('Stuck');
    fireEvent.press(screen.getByLabelText('Dashboard tab'));
    await advanceTime();
    await pressControl('Export CSV');

    const csv = Papa.parse(device.sharedFiles[0]!.text!, { header: true, skipEmptyLines: true });
    expect(csv.data).toMatchObject([{ outcome: 'hit', label: 'Stuck' }]);
  });
});
