const { expect, test } = require('./support/fixtures');

test('the preview loads every font that it declares', async ({
  signedInPage,
}) => {
  const loadedFamilies = await signedInPage.evaluate(() =>
    Promise.all(
      [...document.fonts].map(async font => (await font.load()).family),
    ),
  );

  expect(loadedFamilies).toEqual([
    'Poppins-Regular',
    'Poppins-Medium',
    'Poppins-SemiBold',
    'MaterialDesignIcons',
  ]);
});
