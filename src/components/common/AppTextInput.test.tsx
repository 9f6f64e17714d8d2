import { fireEvent, screen } from '@testing-library/react-native';
import { useLayoutEffect, useState } from 'react';
import { renderWithProviders } from '../../../test/helpers/renderWithProviders';
import { AppTextInput, Sheet } from '.';

function CaptionSheet({ onCommit }: { onCommit: () => void }) {
  const [caption, setCaption] = useState('Hal');
  useLayoutEffect(() => {
    onCommit();
  }, [caption, onCommit]);

  return (
    <Sheet visible title="Photo" onClose={jest.fn()}>
      <AppTextInput aria-label="Caption" value={caption} onChangeText={setCaption} />
    </Sheet>
  );
}

it('holds typed text in the same commit as a state owner outside its sheet', () => {
  const onCommit = jest.fn();
  renderWithProviders(<CaptionSheet onCommit={onCommit} />);
  onCommit.mockImplementation(() => screen.getByLabelText('Caption').props.value);

  fireEvent.changeText(screen.getByLabelText('Caption'), 'Hall');

  expect(onCommit).toHaveLastReturnedWith('Hall');
});

it('reverts to value when the owner ignores a change', () => {
  renderWithProviders(<AppTextInput aria-label="Quantity" value="12" />);

  fireEvent.changeText(screen.getByLabelText('Quantity'), '12x');

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('12');
});
