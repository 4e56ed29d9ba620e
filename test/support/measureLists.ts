// Nothing is laid out under Jest, and FlashList renders only the rows that it measures as in view.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measured = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measured(900),
    measureFirstChildLayout: measured(900),
    measureItemLayout: measured(100),
  };
});
