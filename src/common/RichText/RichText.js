import escape from 'lodash/escape';
import unescape from 'lodash/unescape';
import { useTranslation } from 'react-i18next';
import Text from '../Text/Text';

// Values are escaped, so that a name such as "<b>" is not read as markup. i18next's `Trans`
// is not used because it interpolates the values a second time.
const interpolation = { escapeValue: true, escape };

/** A translated sentence whose `<b>` parts are emphasised. It also takes `Text`'s props. */
export default function RichText({ i18nKey, values, count, ...textProps }) {
  const { t } = useTranslation();
  const { variant, color } = textProps;
  const parts = t(i18nKey, { ...values, count, interpolation })
    .split(/<\/?b>/)
    .map(unescape);
  return (
    <Text {...textProps}>
      {parts.map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} variant={variant} color={color} weight="semiBold">
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
