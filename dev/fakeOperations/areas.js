export function buildArea(fields) {
  return {
    id: 'area-1',
    storeId: 'store-1',
    name: 'Aisle 1',
    type: 'aisle',
    rect: { x: 0.1, y: 0.1, w: 0.2, h: 0.4 },
    ...fields,
  };
}

export function createAreaOperations(state) {
  return {
    listAreas: ({ id }) => ({
      items: (state.areas ?? []).filter(area => area.storeId === id),
    }),
  };
}
