import { joinCodeSchema } from './joinCode';

describe('joinCodeSchema', () => {
  it('normalizes case, separators and ambiguous letters', () => {
    expect(joinCodeSchema.parse(' oil-k 7q ')).toBe('011K7Q');
  });

  it.each(['', 'K7Q2M', 'K7Q2MXA', 'K7Q2M!'])('rejects "%s"', (code) => {
    expect(joinCodeSchema.safeParse(code).success).toBe(false);
  });
});
