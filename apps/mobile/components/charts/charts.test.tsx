import { render, screen } from '@testing-library/react-native';

import { BarChart } from './bar-chart';
import { BudgetRing } from './budget-ring';
import { computeFractions } from './fractions';
import { SplitBar } from './split-bar';

test('decimal strings become shares of the total', () => {
  expect(computeFractions(['750.00', '1500.00'], '3000.00')).toEqual([0.25, 0.5]);
});

test('a share that exceeds the total is cut off', () => {
  expect(computeFractions([75, 50], 100)).toEqual([0.75, 0.25]);
});

test('a total of zero gives empty shares', () => {
  expect(computeFractions([0, 10], 0)).toEqual([0, 0]);
});

test.each(
  Object.entries({
    ring: (
      <BudgetRing size="medium" used="860.00" pending="310.00" total="3000.00" summary="Summary" />
    ),
    'split bar': <SplitBar segments={[{ value: 2, tone: 'success' }]} summary="Summary" />,
    'bar chart': <BarChart bars={[{ label: 'Jan', value: 0 }]} summary="Summary" />,
  }),
)('a %s is spoken as its summary', (_name, chart) => {
  render(chart);

  expect(screen.getByRole('img')).toHaveAccessibleName('Summary');
});
