import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { FatalErrorBoundary } from './FatalErrorBoundary';

afterEach(() => jest.restoreAllMocks());

it('renders its children', () => {
  render(<Text>Cases</Text>, { wrapper: FatalErrorBoundary });

  expect(screen.getByText('Cases')).toBeOnTheScreen();
});

it('passes a render error to the global handler as fatal', () => {
  const error = new Error('render failed');
  const globalHandler = jest.fn();
  jest.spyOn(ErrorUtils, 'getGlobalHandler').mockReturnValue(globalHandler);
  jest.spyOn(console, 'error').mockImplementation(() => {});
  function FailingComponent() {
    throw error;
  }

  render(<FailingComponent />, { wrapper: FatalErrorBoundary });

  expect(globalHandler).toHaveBeenCalledWith(error, true);
});
