import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SwipeToDelete } from '@/components/hours/SwipeToDelete';
import { renderWithTheme } from './support/renderWithTheme';

test('a screen reader deletes a row through its accessibility action', async () => {
  const onDelete = jest.fn();
  await renderWithTheme(
    <SwipeToDelete onPress={jest.fn()} onDelete={onDelete}>
      <Text>16:00–20:00</Text>
    </SwipeToDelete>,
  );
  const row = screen.getByRole('button', { name: '16:00–20:00' });
  const action = row.props.accessibilityActions.find(({ label }) => label === 'Delete');

  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: action.name } });

  expect(onDelete).toHaveBeenCalledTimes(1);
});
