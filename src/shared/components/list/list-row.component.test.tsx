import { render, screen, userEvent } from '@testing-library/react-native';
import { SwitchRow } from './list-row.component';

it('toggles a switch row when its label is pressed', async () => {
  const onChange = jest.fn();
  render(<SwitchRow label="Voice alerts" value={false} onChange={onChange} />);

  await userEvent.press(screen.getByText('Voice alerts'));

  expect(onChange.mock.calls).toEqual([[true]]);
});
