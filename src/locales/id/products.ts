export const productsMessages = {
  badge: {
    inStock: 'Stok {{qty}}',
    canMake: 'Bisa dibuat {{qty}}',
    low: 'Sisa {{qty}}',
    out: 'Stok habis',
  },
};
