import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card, CARD_PADDING } from './Card';
import { Divider } from './Divider';

export const SHEET_ROW_HEIGHT = 76;
/** Covers the divider under a row, and the border of the card. */
const ROW_SPACING = 2;

type SheetListProps<Item> = Pick<FlashListProps<Item>, 'renderItem'> & { data: Item[] };

function RowDivider() {
  return <Divider inset={CARD_PADDING} />;
}

/** A virtualised `ListGroup` for a `Sheet` with `scrollable={false}`. It shrinks to fit the sheet. */
export function SheetList<Item extends { id: string }>(listProps: SheetListProps<Item>) {
  const { fontScale, height: windowHeight } = useWindowDimensions();
  const contentHeight = listProps.data.length * (SHEET_ROW_HEIGHT + ROW_SPACING) * fontScale;
  return (
    <Card padded={false} style={[styles.frame, { height: Math.min(contentHeight, windowHeight) }]}>
      <FlashList
        {...listProps}
        keyExtractor={item => item.id}
        ItemSeparatorComponent={RowDivider}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1, overflow: 'hidden' },
});
