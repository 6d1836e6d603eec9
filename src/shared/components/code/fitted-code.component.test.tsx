import { fireEvent, render, screen } from '@testing-library/react-native';
import { FittedCode } from './fitted-code.component';

it.each([
  { length: 5, expectedFontSize: 56 },
  { length: 12, expectedFontSize: 40 },
  { length: 40, expectedFontSize: 28 },
])(
  'sets $length characters at $expectedFontSize pt in a width of 300',
  ({ length, expectedFontSize }) => {
    const code = '1'.repeat(length);
    render(<FittedCode code={code} maxFontSize={56} />);

    fireEvent(screen.root, 'layout', {
      nativeEvent: { layout: { width: 300 } },
    });

    expect(screen.getByText(code)).toHaveStyle({ fontSize: expectedFontSize });
  },
);
