import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/test/support/createTestServices';
import { renderApp } from '@/test/support/renderApp';

describe('acceptance check 3: the Dashboard with no reps', () => {
  beforeEach(async () => {
    const { storage } = await createTestServices();
    await renderApp({ storage, route: '/dashboard' });
  });

  it('shows "—" as the hit rate', () => {
    expect(screen.getByLabelText('No hit rate yet')).toHaveTextContent('—');
  });

  it('shows the empty-state message', () => {
    expect(screen.getByText('Log your first rep to see stats.')).toBeOnTheScreen();
  });
});
