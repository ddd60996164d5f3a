import { getFormulaLayout } from './formulaLayout';

it('keeps a short formula on one line at the display size', () => {
  const layout = getFormulaLayout([5, 5, 5], '125', { lineWidth: 318, captionWidth: 92 });

  expect(layout).toEqual({ factorFontSize: 28, totalFontSize: 28, isTotalOnOwnLine: false });
});

it('shrinks a short formula to fit beside its caption on a small phone', () => {
  const layout = getFormulaLayout([5, 5, 5], '125', { lineWidth: 248, captionWidth: 92 });

  expect(layout).toEqual({ factorFontSize: 21, totalFontSize: 21, isTotalOnOwnLine: false });
});

it('fits a 25-digit total on a line of its own', () => {
  const totalText = '1,000,000,000,000,000,000,000,000';

  const layout = getFormulaLayout(Array(12).fill(100), totalText, { lineWidth: 318, captionWidth: 92 });

  expect(layout).toEqual({ factorFontSize: 16, totalFontSize: 17, isTotalOnOwnLine: true });
});
