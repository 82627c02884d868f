import { Keyboard, Modal, Text } from 'react-native';
import { act, render, screen } from '@testing-library/react-native';
import { Layer } from '../src/components/ui/Layer';

const closeSheet = jest.fn();
const closeQuestion = jest.fn();

const SheetWith = ({ question }) => (
  <Layer onClose={closeSheet}>
    <Text>Sheet</Text>
    {question && (
      <Layer onClose={closeQuestion}>
        <Text>{question}</Text>
      </Layer>
    )}
  </Layer>
);

const pressBack = () => act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());

test('a layer over another shares its Modal, and alone is read out and closed by Back', () => {
  render(<SheetWith question="Delete?" />);
  screen.rerender(<SheetWith question="Discard?" />);
  expect(screen.getByText('Discard?')).toBeOnTheScreen();
  expect(screen.queryByText('Sheet')).toBeNull();
  pressBack();
  expect(closeQuestion).toHaveBeenCalledTimes(1);
  expect(closeSheet).not.toHaveBeenCalled();

  screen.rerender(<SheetWith />);
  expect(screen.queryByText('Discard?')).toBeNull();
  expect(screen.getByText('Sheet')).toBeOnTheScreen();
  pressBack();
  expect(closeSheet).toHaveBeenCalledTimes(1);
});

test('the keyboard closes as a layer opens, and stays open while it is redrawn', () => {
  render(<SheetWith />);
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  screen.rerender(<SheetWith question="Delete?" />);
  screen.rerender(<SheetWith question="Discard?" />);
  expect(dismiss).toHaveBeenCalledTimes(1);
});
