import { zodResolver } from '@hookform/resolvers/zod';
import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { renderWithProviders } from '../../../test/helpers/renderWithProviders';
import { BottomBar, Button, FormScreen, FormTextField } from '.';

const schema = z.object({ password: z.string().min(10, 'passwordTooShort') });

function PasswordForm() {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { password: '' },
  });
  return (
    <FormScreen
      footer={
        <BottomBar>
          <Button label="Save" onPress={handleSubmit(jest.fn())} />
        </BottomBar>
      }
    >
      <FormTextField control={control} name="password" label="Password" secureTextEntry />
    </FormScreen>
  );
}

it.each([
  ['en', 'Use at least 10 characters.'],
  ['fr', 'Saisissez au moins 10 caractères.'],
] as const)('translates a validation key into %s', async (language, expectedMessage) => {
  renderWithProviders(<PasswordForm />, { language });

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

it('reveals a password on request', () => {
  renderWithProviders(<PasswordForm />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
